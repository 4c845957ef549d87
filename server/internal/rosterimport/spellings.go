package rosterimport

import (
	"slices"
	"strings"
	"unicode"

	"splitline/server/api"
	"splitline/server/internal/textutil"
)

// Every spelling in this file is in the form of textutil.FoldKey.

var roleSpellings = map[api.Role][]string{
	api.RoleAthlete:  {"athlete", "player", "atleta", "deportista"},
	api.RoleCoach:    {"coach", "entrenador", "entrenadora"},
	api.RoleGuardian: {"guardian", "parent", "parentguardian", "padre", "madre", "tutor", "tutora"},
	api.RoleAdmin:    {"admin", "administrator", "administrador", "administradora"},
}

// ambiguousRoleSpellings never become a coach unasked, because a coach reads every child's records.
var ambiguousRoleSpellings = []string{"staff", "manager", "nonplayer"}

var groupSpellings = map[api.TrainingGroup][]string{
	api.TrainingGroupSprints:  {"sprints", "sprint", "sprinter", "sprinters", "velocidad"},
	api.TrainingGroupHurdles:  {"hurdles", "hurdle", "hurdler", "hurdlers", "vallas"},
	api.TrainingGroupDistance: {"distance", "middledistance", "longdistance", "fondo", "mediofondo"},
	api.TrainingGroupJumps:    {"jumps", "jump", "jumper", "jumpers", "saltos", "salto"},
	api.TrainingGroupThrows:   {"throws", "throw", "thrower", "throwers", "lanzamientos", "lanzamiento"},
	api.TrainingGroupRelays:   {"relays", "relay", "relevos", "relevo"},
}

var localeSpellings = map[api.Locale][]string{
	api.LocaleEn: {"en", "enus", "english", "ingles"},
	api.LocaleEs: {"es", "esus", "esmx", "eses", "spanish", "espanol"},
}

var headingWords = []string{
	"boys", "girls", "men", "women", "varsity", "jv", "athletes", "coaches", "parents", "group", "team", "middle", "long", "under", "and", "s",
	"ninos", "ninas", "hombres", "mujeres", "varonil", "femenil", "atletas", "entrenadores", "padres", "grupo", "equipo", "medio", "sub", "de", "y",
}

// isHeading reports whether text names only a section of a roster, such as "U12 Girls Sprints".
func isHeading(text string) bool {
	return !slices.ContainsFunc(textutil.FoldWords(text), func(word string) bool {
		isAgeGroup := word != "u" && !strings.ContainsFunc(strings.Trim(word, "u"), unicode.IsLetter)
		return !isAgeGroup && !slices.Contains(headingWords, word) && findBySpelling(groupSpellings, word) == nil
	})
}

// findBySpelling returns the value that text spells, or nil.
func findBySpelling[Value comparable](spellingsByValue map[Value][]string, text string) *Value {
	key := textutil.FoldKey(text)
	for value, spellings := range spellingsByValue {
		if slices.Contains(spellings, key) {
			return &value
		}
	}
	return nil
}
