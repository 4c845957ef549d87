package privacy_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestChildDataListsRecordsOfEveryKind(t *testing.T) {
	family := newFamily(t)
	groups := getChildData(family.Club, family.Athlete.ID).Groups
	require.Len(t, groups, 13)
	for _, group := range groups {
		require.NotEmpty(t, group.Records, "kind %s", group.Kind)
	}
}

func TestChildDataIgnoresTheVisibilityMatrix(t *testing.T) {
	family := newFamily(t)
	expected := getChildData(family.Club, family.Athlete.ID)
	showEverythingOnlyToAdmins(family.Club)
	require.Equal(t, expected, getChildData(family.Club, family.Athlete.ID))
}
