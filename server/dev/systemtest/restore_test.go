//go:build system

package systemtest

import (
	"path/filepath"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"splitline/server/api"
	"splitline/server/dev/apitest"
)

func (d *deployment) dumpDatabase() (dumpPath string) {
	dumpPath = filepath.Join(d.t.TempDir(), "splitline.dump")
	runCommand(d.t, d.postgres.newDumpCommand(backupRole, dumpPath))
	return dumpPath
}

// restoreOnNewCluster follows the restore steps of docs/deployment.md.
func (d *deployment) restoreOnNewCluster(dumpPath string) {
	for _, service := range d.listServices() {
		if service.isRunning() {
			service.sendSignal(syscall.SIGTERM)
			service.requireCleanExit()
		}
	}
	d.postgres = startCluster(d.t)
	d.postgres.runAsSuperuser("../../deploy/restore.sh", dumpPath, databaseName)
	d.settings["DATABASE_URL"] = d.postgres.formatURL(ownerRole)
	runCommand(d.t, d.newCommand("migrate"))
	for _, service := range d.listServices() {
		service.start()
	}
}

func TestDumpAsOwnerFailsInsteadOfOmittingRows(t *testing.T) {
	t.Parallel()
	d := startBackingServices(t)
	runCommand(t, d.newCommand("migrate"))

	output, err := d.postgres.newDumpCommand(ownerRole, filepath.Join(t.TempDir(), "splitline.dump")).CombinedOutput()

	require.Error(t, err)
	require.Contains(t, string(output), "row-level security")
}

func TestRestoreResetsCursorWhoseChangeNumberIsReused(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	club := d.createClub()
	savedMarkID := club.pushMark()
	dumpPath := d.dumpDatabase()
	club.pushMark()
	cursor := club.Guardian.PullChanges("").Cursor

	d.restoreOnNewCluster(dumpPath)
	expectedMarkIDs := []uuid.UUID{savedMarkID, club.pushMark(), club.pushMark()}
	page := club.Guardian.PullChanges(cursor)

	require.True(t, page.Reset)
	require.ElementsMatch(t, expectedMarkIDs, listMarkIDs(page))
}

func TestRestoreKeepsPasswordsAndQueuedJobs(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	club := d.createClub()
	d.worker.kill()
	messageID := club.sendMessage()

	d.restoreOnNewCluster(d.dumpDatabase())

	club.Server.NewClient("").Post("/auth/login", api.LoginInput{ClubCode: clubCode, Email: "admin" + emailDomain, Password: apitest.Password}).RequireSuccess()
	d.pushRelay.waitForPush(t, club.Guardian.ID, messageID)
}
