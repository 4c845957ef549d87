package resultfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/internal/apperror"
	"splitline/server/internal/model"
	"splitline/server/internal/resultfile"
)

const report = `                 Valley Open - 5/9/2026 to 5/10/2026
Event 3  Girls 100 Meter Dash
=========================================================================
 Meet Record: R 11.90  5/4/2019    Wren Hollis, Harbor
    Name                    Year School                  Seed    Prelims  Wind H#
=========================================================================
Preliminaries
  1 # 214 Núñez, Sofía        SR Fernvale Fly           12.90      12.81Q -0.4  1

....Event 3  Girls 100 Meter Dash
=========================================================================
    Name                    Year School               Prelims     Finals
=========================================================================
Section  1   Wind: 1.2
  1 Sofía Núñez               SR Fernvale Fly           12.81      12.70R

Girls Long Jump
=========================================================================
    Name                     Age Team                    Finals            Wind
=========================================================================
 -- Quillfeather-Brindlemoor, 14 Fernvale Flyers         X4.96m  16-03.25   NWI
      4.80m(0.3) FOUL 4.96m(NWI)

Women - Team Rankings - 2 Events Scored
=========================================================================
  1 Fernvale Flyers             20
`

const joinedHeats = "5,1,1,Girls 200 Meter Dash,\"-0.6 (Manual),,\",m/s\n1,101,4,Hammer,Nora,Fernvale,27.001\nDQ,102,5,Vega,Ana,Fernvale,27.500\n" +
	"6,1,1,Girls 4x100 Meter Relay,,\n1,,4,Fernvale Flyers,,FERN A,54.180\n"

const meetProExport = "H,Valley Open,5/9/2026,5/9/2026,MeetPro\nE,F,1,,LJ,F,,,,F,14'10,E,,1,,,,,,,,,Vega,Ana,,F,,FERN\n" +
	"E,TM,2,,HEPT,F,,,,F,15.20,M,0.5,1,,,,,,100H,,,Vega,Ana,,F,,FERN\nR,Fernvale Flyers,,,400,F,,,,F,54.18,M,FERN,1\n"

// describeResults returns "athlete|team|discipline|mark|wind" for each result of content.
func describeResults(t *testing.T, content string) []string {
	file, err := resultfile.Parse([]byte(content))
	require.NoError(t, err)
	return model.ConvertRows(file.Results, func(result resultfile.Result) string {
		return strings.Join([]string{result.AthleteName, result.Team, result.DisciplineName, result.Mark, result.Wind}, "|")
	})
}

func TestReportColumnsFollowEachHeader(t *testing.T) {
	require.Equal(t, []string{
		"Sofía Núñez|Fernvale Fly|Girls 100 Meter Dash|12.81|-0.4",
		"Sofía Núñez|Fernvale Fly|Girls 100 Meter Dash|12.70|1.2",
		"Quillfeather-Brindlemoor|Fernvale Flyers|Girls Long Jump|4.96m|NWI",
	}, describeResults(t, report))
}

func TestJoinedLynxHeatsKeepTheirOwnEventAndWind(t *testing.T) {
	require.Equal(t, []string{
		"Nora Hammer|Fernvale|Girls 200 Meter Dash|27.001|-0.6",
		"Ana Vega|Fernvale|Girls 200 Meter Dash|DQ|-0.6",
		"|Fernvale Flyers|Girls 4x100 Meter Relay|54.180|",
	}, describeResults(t, joinedHeats))
}

func TestMeetProExportIsReadWithCommas(t *testing.T) {
	require.Equal(t, []string{
		`Ana Vega|FERN|Female Long Jump|14'10"|`,
		"Ana Vega|FERN|Female 100 m Hurdles|15.20|0.5",
		"|Fernvale Flyers|400 m Relay|54.18|",
	}, describeResults(t, meetProExport))
}

func TestSpreadsheetIsReadInSpanish(t *testing.T) {
	file, err := resultfile.Parse([]byte("Marca;Tipo;Competencia;Fecha;Viento;Prueba;Nombre;Apellidos\n12,31;Práctica;Control;9/5/2026;1,2;100 m;Ana;Vega\n"))

	require.NoError(t, err)
	require.Equal(t, []resultfile.Result{{
		RowNumber: 2, AthleteName: "Ana Vega", DisciplineName: "100 m", Mark: "12,31", Wind: "1,2",
		Date: "9/5/2026", MeetName: "Control", EventKind: api.EventKindPractice,
	}}, file.Results)
}

func TestDistanceColumnIsTheMarkOfFieldEventsOnly(t *testing.T) {
	actual := describeResults(t, "Athlete,Event,Time,Distance\nAna,100m,12.4,100\nAna,400m,,400\nAna,Long jump,,4.50\n")

	require.Equal(t, []string{"Ana||100m|12.4|", "Ana||400m||", "Ana||Long jump|4.50|"}, actual)
}

func TestUnitColumnKeepsFeetFromBeingReadAsMeters(t *testing.T) {
	actual := describeResults(t, "Athlete,Event,Mark,Unit\nAna,Discus,60,Feet\nAna,Discus,60-06,ft\nAna,Discus,18.3,meters\n")

	require.Equal(t, []string{"Ana||Discus|60 feet|", "Ana||Discus|60-06|", "Ana||Discus|18.3|"}, actual)
}

func TestUnknownUnitStaysWithItsMark(t *testing.T) {
	require.Equal(t, []string{"Ana||Discus|30 yards|"}, describeResults(t, "Athlete,Event,Mark,Unit\nAna,Discus,30,Yards\n"))
}

func TestSpreadsheetKeepsTheTeam(t *testing.T) {
	require.Equal(t, []string{"Ana|Harbor|100m|12.4|"}, describeResults(t, "Athlete,Team,Event,Mark\nAna,Harbor,100m,12.4\n"))
}

func TestUnusableFileNamesTheCause(t *testing.T) {
	contentByExpectedCode := map[string]string{
		"unknown_result_format": "Dear coach,\nthe bus leaves at seven.\n",
		"missing_columns":       "athlete,event\nAna Vega,100m\n",
		"hytek_entries_file":    "D;Vega;Ana;;F;;FERN;Fernvale;;;100;12.90;M\nD;Vega;Ana;;F;;FERN;Fernvale;;;200;26.90;M\n",
		"no_results":            "Event 3  Girls 100 Meter Dash\n============\n    Name    School    Seed\n============\n  1 Vega    Fern     12.90\n",
	}
	for expectedCode, content := range contentByExpectedCode {
		_, err := resultfile.Parse([]byte(content))
		require.ErrorIs(t, err, &apperror.Error{Code: expectedCode})
	}
}

func FuzzParse(f *testing.F) {
	for _, content := range []string{report, joinedHeats, meetProExport, "athlete,event,mark\nAna Vega,100m,12.31\n"} {
		f.Add(content)
	}
	f.Fuzz(func(t *testing.T, content string) {
		file, err := resultfile.Parse([]byte(content))
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		require.NotEmpty(t, file.Results)
	})
}
