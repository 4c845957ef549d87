//go:build system

package systemtest

import (
	"encoding/json"
	"strings"

	"github.com/stretchr/testify/require"

	"splitline/server/dev/apitest"
)

// jwtPrefix starts every session token.
const jwtPrefix = "eyJhbGci"

// checkLog fails the test unless each log line of service is a JSON record without personal data
// or a secret.
func (d *deployment) checkLog(service *process) {
	privateTexts := []string{
		adminName, coachName, athleteName, guardianName, emailDomain, messageBody,
		apitest.Password, jwtPrefix, d.settings["SECRET_KEY"], d.postgres.rolePassword,
	}
	for line := range strings.Lines(service.readLog()) {
		var record struct{ Time, Level, Msg string }
		require.NoError(d.t, json.Unmarshal([]byte(line), &record), "%s logged %q", service.name, line)
		require.NotContains(d.t, []string{record.Time, record.Level, record.Msg}, "", "%s logged %q", service.name, line)
		for _, text := range privateTexts {
			require.NotContains(d.t, line, text)
		}
	}
}
