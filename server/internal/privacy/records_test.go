package privacy_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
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
	family.Write(func(tx *gorm.DB) error { return tx.Exec(`UPDATE visibility_rules SET roles = '["admin"]'`).Error })
	require.Equal(t, expected, getChildData(family.Club, family.Athlete.ID))
}
