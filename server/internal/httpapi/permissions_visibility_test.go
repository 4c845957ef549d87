package httpapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

// pathPatternsByResource matches the paths of the operations that need each resource.
var pathPatternsByResource = map[api.VisibilityResource]*regexp.Regexp{
	api.VisibilityResourceMarks:        regexp.MustCompile(`^/(marks|mark-imports|stopwatch-sessions)`),
	api.VisibilityResourceAttendance:   regexp.MustCompile(`^/(attendance|leaderboards)`),
	api.VisibilityResourceClips:        regexp.MustCompile(`^/(clips|shared-clips|render-jobs|club/capacity|media/\{key\})`),
	api.VisibilityResourceLeaderboards: regexp.MustCompile(`^/leaderboards`),
}

// emptyListOperations answer an empty list instead of 403 when their resource is hidden.
var emptyListOperations = map[string]bool{"GET /clips": true, "GET /shared-clips": true}

func TestOperationsWithholdHiddenResources(t *testing.T) {
	for operation, row := range permissionCases {
		_, pathPattern, _ := strings.Cut(operation, " ")
		for resource, resourcePaths := range pathPatternsByResource {
			if resourcePaths.MatchString(pathPattern) {
				t.Run(string(resource)+" "+strings.ReplaceAll(operation, "/", "."), func(t *testing.T) {
					t.Parallel()
					checkHiddenResource(t, resource, operation, row)
				})
			}
		}
	}
}

func checkHiddenResource(t *testing.T, resource api.VisibilityResource, operation string, row permissionCase) {
	club := apitest.NewClub(t)
	method, _, _ := strings.Cut(operation, " ")
	path, body := row.prepare(club)
	for _, caller := range []apitest.Member{club.Athlete, club.Guardian, club.Coach} {
		hiddenCell := api.VisibilityInput{Resource: resource, Role: caller.Role, IsVisible: false}
		club.Admin.Send(http.MethodPatch, "/visibility", hiddenCell).RequireSuccess()

		response := caller.Send(method, path, body)

		if emptyListOperations[operation] {
			require.Empty(t, apitest.Decode[struct{ Items []any }](response).Items, "role %s", caller.Role)
		} else {
			require.Equal(t, http.StatusForbidden, response.Status, "role %s", caller.Role)
		}
	}
}
