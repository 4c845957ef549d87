package resultfile_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/internal/marks"
	"splitline/server/internal/resultfile"
)

func recognizeKey(name string) string {
	recognized := resultfile.RecognizeDiscipline(name)
	return strings.TrimSuffix(recognized.BaseKey+"_"+strings.ReplaceAll(recognized.Variant, ".", "_"), "_")
}

func TestEveryDefaultDisciplineIsRecognizedInBothLanguages(t *testing.T) {
	for _, discipline := range marks.NewDefaultDisciplines() {
		require.Equal(t, discipline.Key, recognizeKey(discipline.Name))
		require.Equal(t, discipline.Key, recognizeKey(discipline.NameEs))
	}
}

func TestRecognizeDiscipline(t *testing.T) {
	expectedKeyByName := map[string]string{
		"Girls 13-14 100 Meter Dash":  "100m",
		"Women's 10,000 Meter Run":    "10000m",
		"M50 400":                     "400m",
		"100 m lisos":                 "100m",
		"5K":                          "5000m",
		"Boys 1 Mile Run":             "mile",
		"Boys 2 Mile Run":             "2mile",
		"100mH":                       "100m_hurdles",
		`Boys 110 Meter Hurdles 39"`:  "110m_hurdles_39in",
		"Girls 4x100 Meter Relay":     "4x100m",
		"Girls 400 Meter Relay":       "400m_relay",
		"Boys 5000 Meter Run CC":      "cross_country",
		"Girls 1500 Meter Race Walk":  "1500m_walk",
		"Lanzamiento de peso 7,26 kg": "shot_put_7_26kg",
		"Triple salto":                "triple_jump",
		"LJ":                          "long_jump",
		"Standing long jump":          "",
		"100 m fly":                   "",
		"100 Yard Dash":               "",
		"1600 Sprint Medley":          "",
		"Heptathlon":                  "",
	}
	for name, expectedKey := range expectedKeyByName {
		require.Equal(t, expectedKey, recognizeKey(name), name)
	}
}

func TestParseDateReadsUnambiguousForms(t *testing.T) {
	date := time.Date(2026, time.April, 18, 0, 0, 0, 0, time.UTC)
	for _, text := range []string{
		"2026-04-18", "2026/4/18", "20260418", "46130", "2026-04-18T10:30:00", "4/18/2026 10:30 AM", "18.04.26",
		"Sat, April 18th, 2026", "18-Apr-26", "sábado, 18 de abril de 2026",
	} {
		require.Equal(t, date, resultfile.ParseDate(text).GetDate(api.DateOrderMonthFirst), text)
		require.Equal(t, date, resultfile.ParseDate(text).GetDate(api.DateOrderDayFirst), text)
	}
}

func TestParseDateRejectsOtherText(t *testing.T) {
	for _, text := range []string{"spring", "April 18", "4/18", "2026", "2026-02-30", "0026-04-18"} {
		require.Zero(t, resultfile.ParseDate(text), text)
	}
}

func FuzzNames(f *testing.F) {
	f.Add(`Girls 13-14 4x100 Meter Hurdles 30"`)
	f.Add("sábado, 18 de abril de 2026 10:30")
	f.Fuzz(func(t *testing.T, text string) {
		require.NotContains(t, resultfile.RecognizeDiscipline(text).BaseKey, " ")
		require.Zero(t, resultfile.ParseDate(text).MonthFirst.Hour())
	})
}
