// Package objectstore reads and writes the objects of one bucket in an S3-compatible store.
package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/smithy-go"
	smithyhttp "github.com/aws/smithy-go/transport/http"
)

const responseHeaderTimeout = time.Minute

// The errors of Get.
var (
	ErrNotFound     = errors.New("the object does not exist")
	ErrInvalidRange = errors.New("the byte range is outside the object")
)

// ErrUnavailable marks an error of Get or Put that a later call may not have: the store did not
// answer, is overloaded or failed.
var ErrUnavailable = errors.New("the object store is unavailable")

var errorsByS3Code = map[string]error{"NoSuchKey": ErrNotFound, "InvalidRange": ErrInvalidRange}

// Config holds the address and credentials of a private bucket.
type Config struct {
	// Endpoint is empty for Amazon S3.
	Endpoint        string `env:"ENDPOINT"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
}

// Store is a client for one bucket.
type Store struct {
	client *s3.Client
	bucket *string
}

// Object is an open object, or one byte range of it. The caller closes Body.
type Object struct {
	Body          io.ReadCloser
	ContentLength int64
	// ContentRange is the value of the Content-Range header, or empty for a whole object.
	ContentRange string
}

// New returns a Store for config. It sends no request.
func New(config Config) *Store {
	options := s3.Options{
		Region:      config.Region,
		Credentials: credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, ""),
		// Some S3-compatible stores reject the CRC32 checksums that the SDK sends by default.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
		HTTPClient: awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
			transport.ResponseHeaderTimeout = responseHeaderTimeout
		}),
	}
	if config.Endpoint != "" {
		options.BaseEndpoint = &config.Endpoint
		options.UsePathStyle = true
	}
	return &Store{client: s3.New(options), bucket: &config.Bucket}
}

// Put streams content to key. Request signing and retries need content to be seekable.
func (s *Store) Put(ctx context.Context, key string, content io.ReadSeeker) error {
	if _, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: s.bucket, Key: &key, Body: content}); err != nil {
		return fmt.Errorf("put object %s: %w", key, classifyError(err))
	}
	return nil
}

// Get opens key. byteRange is a Range header with a single range, or empty for the whole object.
func (s *Store) Get(ctx context.Context, key, byteRange string) (Object, error) {
	input := &s3.GetObjectInput{Bucket: s.bucket, Key: &key}
	if byteRange != "" {
		input.Range = &byteRange
	}
	output, err := s.client.GetObject(ctx, input)
	if err != nil {
		return Object{}, fmt.Errorf("get object %s: %w", key, classifyError(err))
	}
	return Object{Body: output.Body, ContentLength: aws.ToInt64(output.ContentLength), ContentRange: aws.ToString(output.ContentRange)}, nil
}

func classifyError(err error) error {
	if apiErr, ok := errors.AsType[smithy.APIError](err); ok && errorsByS3Code[apiErr.ErrorCode()] != nil {
		return errorsByS3Code[apiErr.ErrorCode()]
	}
	_, isUnreachable := errors.AsType[*smithyhttp.RequestSendError](err)
	responseErr, hasResponse := errors.AsType[*smithyhttp.ResponseError](err)
	if isUnreachable || (hasResponse && isTemporaryStatus(responseErr.HTTPStatusCode())) {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return err
}

func isTemporaryStatus(status int) bool {
	return status == http.StatusTooManyRequests || status >= http.StatusInternalServerError
}

// ListKeys returns the keys that start with prefix.
func (s *Store) ListKeys(ctx context.Context, prefix string) ([]string, error) {
	var keys []string
	paginator := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: s.bucket, Prefix: &prefix})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return nil, fmt.Errorf("list objects with prefix %s: %w", prefix, err)
		}
		for _, object := range page.Contents {
			keys = append(keys, aws.ToString(object.Key))
		}
	}
	return keys, nil
}

// Delete removes each of keys. A missing key is no error.
func (s *Store) Delete(ctx context.Context, keys ...string) error {
	for _, key := range keys {
		if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key}); err != nil {
			return fmt.Errorf("delete object %s: %w", key, err)
		}
	}
	return nil
}
