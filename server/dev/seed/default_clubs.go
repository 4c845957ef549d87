package seed

import (
	"context"
	"errors"
	"fmt"

	"splitline/server/internal/app"
	"splitline/server/internal/database"
)

var defaultClubs = []Options{
	{Dataset: Demo, Name: "Riverside Striders", Code: "STRIDERS", TimeZone: "America/Chicago", EmailDomain: "example.org", RandomSeed: 1},
	{
		Dataset: Demo, Name: "Harbor Track Club", Code: "HARBOR", TimeZone: "America/Los_Angeles", EmailDomain: "harbor.example",
		CoachEmail: "marcus.bell@example.org", RandomSeed: 2,
	},
}

// EnsureDefaultClubs creates the clubs that dev/README.md lists, unless they exist.
func EnsureDefaultClubs(ctx context.Context, dependencies app.Dependencies) error {
	for _, options := range defaultClubs {
		_, err := database.FindClubID(ctx, dependencies.DB, options.Code)
		if errors.Is(err, database.ErrUnknownClubCode) {
			_, err = CreateClub(ctx, dependencies, options)
		}
		if err != nil {
			return fmt.Errorf("ensure club %s: %w", options.Code, err)
		}
	}
	return nil
}
