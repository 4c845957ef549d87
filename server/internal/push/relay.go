package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"splitline/server/api"
)

const (
	relayPath    = "/api/push"
	relayTimeout = 20 * time.Second
	// Gorush's limits: FCM's multicast size, and the default of core.max_notification.
	maxTokensPerNotification   = 500
	maxNotificationsPerRequest = 100
)

var relayPlatformCodes = map[api.PushPlatform]int{api.PushPlatformIos: 1, api.PushPlatformAndroid: 2}

// RelayConfig holds the settings of the operator's push relay.
type RelayConfig struct {
	// URL is the relay's address. A user name and password in it are sent as basic authentication.
	URL string `env:"GATEWAY_URL,notEmpty"`
	// Topic is the iOS bundle identifier, which APNs requires.
	Topic string `env:"APNS_TOPIC" envDefault:"app.splitline"`
}

// RelayGateway is a Gateway that posts to a relay in Gorush's format.
type RelayGateway struct {
	endpoint string
	topic    string
}

type relayNotification struct {
	Tokens   []string     `json:"tokens"`
	Platform int          `json:"platform"`
	Title    string       `json:"title"`
	Message  string       `json:"message"`
	Topic    string       `json:"topic,omitempty"`
	Sound    string       `json:"sound"`
	Priority string       `json:"priority"`
	Data     api.PushData `json:"data"`
}

// NewRelayGateway returns the RelayGateway for config.
func NewRelayGateway(config RelayConfig) (RelayGateway, error) {
	endpoint, err := url.Parse(config.URL)
	if err != nil || (endpoint.Scheme != "http" && endpoint.Scheme != "https") || endpoint.Host == "" {
		return RelayGateway{}, errors.New("PUSH_GATEWAY_URL is not a valid http:// or https:// URL")
	}
	if !strings.HasSuffix(endpoint.Path, relayPath) {
		endpoint = endpoint.JoinPath(relayPath)
	}
	return RelayGateway{endpoint: endpoint.String(), topic: config.Topic}, nil
}

// Send posts messages to the relay.
func (g RelayGateway) Send(ctx context.Context, messages []Message) error {
	var notifications []relayNotification
	for _, message := range messages {
		for tokens := range slices.Chunk(message.Tokens, maxTokensPerNotification) {
			notification := relayNotification{
				Tokens: tokens, Platform: relayPlatformCodes[message.Platform], Title: message.Title, Message: message.Body,
				Sound: "default", Priority: "high", Data: message.Data,
			}
			// On Android a topic would address the subscribers of an FCM topic.
			if message.Platform == api.PushPlatformIos {
				notification.Topic = g.topic
			}
			notifications = append(notifications, notification)
		}
	}
	for batch := range slices.Chunk(notifications, maxNotificationsPerRequest) {
		if err := g.postBatch(ctx, batch); err != nil {
			return fmt.Errorf("post %d notifications to the push relay: %w", len(batch), err)
		}
	}
	return nil
}

func (g RelayGateway) postBatch(ctx context.Context, notifications []relayNotification) error {
	body, err := json.Marshal(map[string]any{"notifications": notifications})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, relayTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.endpoint, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		err = fmt.Errorf("the response has status %d", response.StatusCode)
	}
	return errors.Join(err, response.Body.Close())
}
