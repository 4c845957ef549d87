package privacy_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
	"splitline/server/internal/model"
)

func listReceipts(member apitest.Member) []api.DeletionReceipt {
	return apitest.Decode[api.DeletionReceiptList](member.Get("/deletion-receipts")).Items
}

func addSecondGuardian(club *apitest.Club) apitest.Member {
	guardian := club.AddMember(api.RoleGuardian, "Luis Okafor", func(user *model.User) { user.Locale = api.LocaleEs })
	club.LinkGuardian(guardian, club.Athlete)
	return guardian
}

func TestReceiptCountsTheDeletedRecords(t *testing.T) {
	club := apitest.NewClub(t)
	meet := club.AddEvent(api.EventKindMeet, time.Now())
	club.AddMark(club.Athlete, meet, "100m", 12.5)
	club.AddMark(club.Athlete, meet, "200m", 26.1)
	require.Contains(t, deleteChild(club).Counts, api.DeletedRecordCount{Kind: api.ChildRecordKindMarks, Count: 2})
}

func TestRepeatedDeletionReturnsTheSameReceipt(t *testing.T) {
	club := apitest.NewClub(t)
	expectedID := deleteChild(club).ID
	require.Equal(t, expectedID, deleteChild(club).ID)
}

func TestOnlyLinkedGuardiansCanOpenTheReceipt(t *testing.T) {
	club := apitest.NewClub(t)
	secondGuardian := addSecondGuardian(club)
	deleteChild(club)
	require.Len(t, listReceipts(secondGuardian), 1)
	require.Empty(t, listReceipts(club.Admin))
}

func TestReceiptIsMailedToEachGuardianInTheirLanguage(t *testing.T) {
	club := apitest.NewClub(t)
	secondGuardian := addSecondGuardian(club)
	number := deleteChild(club).Number
	club.RunJobs()

	subjectsByRecipient := map[string]string{}
	for _, message := range club.Server.Fakes.Mail.ListMessages() {
		subjectsByRecipient[message.To] = message.Subject
	}
	require.Equal(t, map[string]string{
		*club.Guardian.Email:  "Deletion receipt " + number + " from Riverside Striders",
		*secondGuardian.Email: "Comprobante de eliminación " + number + " de Riverside Striders",
	}, subjectsByRecipient)
}
