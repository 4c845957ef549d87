package httpapi_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func postLogin(t *testing.T, body any) apitest.Response {
	return apitest.NewServer(t).NewClient("").Post("/auth/login", body)
}

func TestOversizeBodyErrorNamesTheLimit(t *testing.T) {
	body := postLogin(t, api.LoginInput{Password: strings.Repeat("a", 4<<20)}).RequireError(413, "body_too_large")
	require.Contains(t, body.Message, "4194304")
}

func TestMalformedJSONIsRejected(t *testing.T) {
	postLogin(t, []byte(`{"clubCode":`)).RequireError(422, "invalid_request")
}

func TestValidationErrorNamesTheField(t *testing.T) {
	body := postLogin(t, map[string]string{"clubCode": "A", "password": "b"}).RequireError(422, "required")
	require.Equal(t, map[string]string{"email": "required"}, body.Fields)
}

func TestValidationErrorOmitsTheSubmittedValue(t *testing.T) {
	body := postLogin(t, api.LoginInput{Password: strings.Repeat("secret", 200)}).RequireError(422, "too_long")
	require.NotContains(t, body.Message, "secret")
}

func TestNULCharacterIsRejected(t *testing.T) {
	postLogin(t, api.LoginInput{ClubCode: "A\x00B"}).RequireError(422, "invalid_text")
}

func TestRouterHasNoDevRoutes(t *testing.T) {
	apitest.NewServer(t).NewClient("").Post("/dev/clubs", nil).RequireError(404, "unknown_route")
}
