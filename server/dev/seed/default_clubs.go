package seed

import (
	"context"
	"fmt"

	"splitline/server/internal/app"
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
		var exists bool
		err := dependencies.DB.WithContext(ctx).Raw("SELECT EXISTS (SELECT find_club_id_by_code(?))", options.Code).Scan(&exists).Error
		if err == nil && !exists {
			_, err = CreateClub(ctx, dependencies, options)
		}
		if err != nil {
			return fmt.Errorf("ensure club %s: %w", options.Code, err)
		}
	}
	return nil
}
