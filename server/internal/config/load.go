package config

import (
	"errors"
	"fmt"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Load reads Settings from the environment. Its error is one line with every missing or invalid value.
func Load[Settings any]() (Settings, error) {
	settings, err := env.ParseAs[Settings]()
	aggregateErr, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return settings, err
	}
	var messages, missingNames []string
	for _, settingErr := range aggregateErr.Errors {
		if emptyErr, ok := errors.AsType[env.EmptyVarError](settingErr); ok {
			missingNames = append(missingNames, emptyErr.Key)
		} else if parseErr, ok := errors.AsType[env.ParseError](settingErr); ok {
			messages = append(messages, fmt.Sprintf("invalid %s: %v", parseErr.Name, parseErr.Err))
		} else {
			messages = append(messages, settingErr.Error())
		}
	}
	if len(missingNames) > 0 {
		messages = append(messages, "missing environment variables: "+strings.Join(missingNames, ", "))
	}
	return settings, errors.New(strings.Join(messages, "; "))
}
