package markimport

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"splitline/server/internal/model"
	"splitline/server/internal/textutil"
)

const (
	maxNameWordCount   = 10
	maxSuggestionCount = 6
)

// match is the result of looking up a name from a file.
type match struct {
	// exactIDs are the athletes or disciplines that the name denotes. One means no question.
	exactIDs []uuid.UUID
	// similarIDs are suggestions for a name without exactIDs.
	similarIDs []uuid.UUID
}

type indexedAthlete struct {
	id    uuid.UUID
	words []string
}

// athleteIndex includes archived athletes, because earlier seasons have their results.
type athleteIndex struct {
	hasID          map[uuid.UUID]bool
	idsByNameKey   map[string][]uuid.UUID
	athletesByWord map[string][]indexedAthlete
	matchesByName  map[string]match
}

func newAthleteIndex(athletes []model.User) athleteIndex {
	index := athleteIndex{
		hasID: map[uuid.UUID]bool{}, idsByNameKey: map[string][]uuid.UUID{},
		athletesByWord: map[string][]indexedAthlete{}, matchesByName: map[string]match{},
	}
	for _, athlete := range athletes {
		nameKey := textutil.FoldName(athlete.Name)
		index.hasID[athlete.ID] = true
		index.idsByNameKey[nameKey] = append(index.idsByNameKey[nameKey], athlete.ID)
		words := strings.Fields(nameKey)
		for _, word := range words {
			index.athletesByWord[word] = append(index.athletesByWord[word], indexedAthlete{athlete.ID, words})
		}
	}
	return index
}

func (index athleteIndex) matchName(name string) match {
	result, isCached := index.matchesByName[name]
	if isCached {
		return result
	}
	nameKey := textutil.FoldName(name)
	if result.exactIDs = index.idsByNameKey[nameKey]; len(result.exactIDs) == 0 {
		result.similarIDs = index.listSimilarIDs(strings.Fields(nameKey))
	}
	index.matchesByName[name] = result
	return result
}

// listSimilarIDs finds the athletes who share a whole word with words and agree in the initials of
// the shorter name. That covers nicknames, typing errors, a second surname and a cut-off name.
func (index athleteIndex) listSimilarIDs(words []string) []uuid.UUID {
	var ids []uuid.UUID
	words = words[:min(len(words), maxNameWordCount)]
	for _, word := range words {
		for _, athlete := range index.athletesByWord[word] {
			isSimilar := containsInitials(words, athlete.words) || containsInitials(athlete.words, words)
			if isSimilar && !slices.Contains(ids, athlete.id) {
				ids = append(ids, athlete.id)
			}
			if len(ids) == maxSuggestionCount {
				return ids
			}
		}
	}
	return ids
}

// containsInitials reports whether each of subsetWords has its own word in words with the same initial.
func containsInitials(words, subsetWords []string) bool {
	initials := model.ConvertRows(words, getInitial)
	for _, word := range subsetWords {
		index := slices.Index(initials, getInitial(word))
		if index < 0 {
			return false
		}
		initials = slices.Delete(initials, index, index+1)
	}
	return true
}

func getInitial(word string) rune {
	initial, _ := utf8.DecodeRuneInString(word)
	return initial
}
