package tabular_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/internal/model"
	"splitline/server/internal/tabular"
)

// listNames returns the name in each used row of content.
func listNames(t *testing.T, content string) []string {
	table, err := readTable(content)
	require.NoError(t, err)
	nameColumns, _ := tabular.LocateNameColumns(table.Header)
	layout := tabular.LocateColumns(table.Header, map[string][]string{"mark": {"Mark"}})
	return model.ConvertRows(table.ListUsedRows(nameColumns, layout), nameColumns.GetName)
}

func TestSummaryRowIsNotUsed(t *testing.T) {
	for _, row := range []string{"Total,24.62", "TOTAL: 1,", ",Grand total", "Total de atletas,1", "Average,2:05.3"} {
		require.Equal(t, []string{"Nia"}, listNames(t, "name,mark\nNia,12.31\n"+row), row)
	}
}

func TestSummaryKeywordBesideOtherWordsIsARecord(t *testing.T) {
	require.Equal(t, []string{"Nia", "Count Basie"}, listNames(t, "meet,name,mark\nTotal,Nia,12.31\n,Count Basie,\n"))
}

func TestRowOfPunctuationIsNotUsed(t *testing.T) {
	require.Equal(t, []string{"Nia"}, listNames(t, "name,mark\n-----,-\nNia,12.31\n"))
}

func TestNameColumnGetsTheLastNameThatItLacks(t *testing.T) {
	actual := listNames(t, "name,surname,mark\nNia,Abara,1\nMaya Okafor,Okafor,2\nAshlee,Lee,3\n")

	require.Equal(t, []string{"Nia Abara", "Maya Okafor", "Ashlee Lee"}, actual)
}

func TestHeaderMatchesWithoutItsPossessive(t *testing.T) {
	aliases := map[string][]string{"name": {"Parent Name"}, "email": {"Parent Email"}}

	actual := tabular.LocateColumns(newRow(1, "Parent's Name", "PARENT’S EMAIL"), aliases)

	require.Equal(t, tabular.Layout{"name": 0, "email": 1}, actual)
}
