package markimport

import (
	"strings"

	"github.com/google/uuid"

	"splitline/server/api"
	"splitline/server/internal/textutil"
)

// reference is a row's athlete or discipline: the match of its name, narrowed by the coach's choices.
type reference struct {
	// ids has one element once the reference is resolved.
	ids []uuid.UUID
	// question is nil if the name has one match or the row's correction names an id.
	question *api.ResultQuestion
}

func (r reference) getResolvedID() *uuid.UUID {
	if len(r.ids) != 1 {
		return nil
	}
	return &r.ids[0]
}

func (r reference) isSkipped() bool {
	return r.question != nil && r.question.Answer != nil && r.question.Answer.ID == nil
}

func (r reference) isUnanswered() bool { return r.question != nil && r.question.Answer == nil }

func getQuestionSubject(key string) api.ResultQuestionSubject {
	subject, _, _ := strings.Cut(key, ":")
	return api.ResultQuestionSubject(subject)
}

// resolveReference gives all rows with the same name one shared question.
func (p *Plan) resolveReference(subject api.ResultQuestionSubject, name string, nameMatch match, correctedID *uuid.UUID) reference {
	switch {
	case correctedID != nil:
		return reference{ids: []uuid.UUID{*correctedID}}
	case name == "":
		return reference{}
	case len(nameMatch.exactIDs) == 1:
		return reference{ids: nameMatch.exactIDs}
	}

	key := string(subject) + ":" + textutil.FoldText(name)
	question := p.questionsByKey[key]
	if question == nil {
		question = &api.ResultQuestion{Key: key, Subject: subject, Text: name, CandidateIds: nameMatch.exactIDs}
		if len(nameMatch.exactIDs) == 0 {
			question.CandidateIds = append([]uuid.UUID{}, nameMatch.similarIDs...)
		}
		if answer, isAnswered := p.choices.Answers[key]; isAnswered {
			question.Answer = &answer
		}
		p.questionsByKey[key] = question
	}
	if question.Answer != nil && question.Answer.ID != nil {
		return reference{ids: []uuid.UUID{*question.Answer.ID}, question: question}
	}
	return reference{ids: nameMatch.exactIDs, question: question}
}

// listQuestions returns the questions that decide a row, in the order of their first rows.
func (p *Plan) listQuestions() []api.ResultQuestion {
	questions := []api.ResultQuestion{}
	indexesByKey := map[string]int{}
	for _, r := range p.rows {
		for _, ref := range []reference{r.athlete, r.discipline} {
			isDecisive := r.Status == api.ResultRowStatusUnanswered || !ref.isUnanswered()
			if ref.question == nil || !isDecisive || r.Status == api.ResultRowStatusSetAside {
				continue
			}
			if _, isListed := indexesByKey[ref.question.Key]; !isListed {
				indexesByKey[ref.question.Key] = len(questions)
				questions = append(questions, *ref.question)
			}
			questions[indexesByKey[ref.question.Key]].RowCount++
		}
	}
	return questions
}
