//go:build system

package systemtest

import (
	"crypto/rand"
	"fmt"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	databaseName = "splitline"
	ownerRole    = "splitline"
	backupRole   = "splitline_backup"
)

// cluster is a new PostgreSQL cluster with the roles of deploy/create-roles.sql and no database.
type cluster struct {
	*process
	programDirectory string
	// dataDirectory also holds the Unix socket, on which the superuser needs no password.
	dataDirectory string
	port          string
	rolePassword  string
}

func startCluster(t *testing.T) *cluster {
	// t.TempDir is closed to other users, and its path can exceed the limit of a Unix socket.
	dataDirectory, err := os.MkdirTemp("", "splitline-postgres-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(dataDirectory)) })
	c := &cluster{
		programDirectory: strings.TrimSpace(runCommand(t, exec.Command("pg_config", "--bindir"))),
		dataDirectory:    dataDirectory,
		port:             findFreePort(t),
		rolePassword:     rand.Text(),
	}

	credential := assignUnprivilegedOwner(t, dataDirectory)
	newServerCommand := func(program string, args ...string) *exec.Cmd {
		command := exec.Command(filepath.Join(c.programDirectory, program), append(args, "-D", dataDirectory)...)
		command.Dir, command.Env = dataDirectory, []string{"LC_ALL=C"}
		command.SysProcAttr = &syscall.SysProcAttr{Credential: credential}
		return command
	}
	runCommand(t, newServerCommand("initdb", "--username=postgres", "--auth-local=trust", "--auth-host=scram-sha-256", "--no-sync"))
	c.process = startProcess(t, "PostgreSQL", "ready to accept connections", func() *exec.Cmd {
		return newServerCommand("postgres", "-h", "127.0.0.1", "-p", c.port, "-k", dataDirectory)
	})

	c.runAsSuperuser("psql", "--set=ON_ERROR_STOP=1", "--file=../../deploy/create-roles.sql")
	for _, role := range []string{ownerRole, backupRole} {
		c.runAsSuperuser("psql", "--command", fmt.Sprintf("ALTER ROLE %s PASSWORD '%s'", role, c.rolePassword))
	}
	return c
}

// assignUnprivilegedOwner gives directory to the user "nobody" if the test runs as root, which
// PostgreSQL refuses. It returns nil, meaning the current user, otherwise.
func assignUnprivilegedOwner(t *testing.T, directory string) *syscall.Credential {
	if os.Getuid() != 0 {
		return nil
	}
	account, err := user.Lookup("nobody")
	require.NoError(t, err)
	userID, err := strconv.Atoi(account.Uid)
	require.NoError(t, err)
	groupID, err := strconv.Atoi(account.Gid)
	require.NoError(t, err)
	require.NoError(t, os.Chown(directory, userID, groupID))
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}

// runAsSuperuser runs commandLine with the client programs and the libpq variables of c only.
func (c *cluster) runAsSuperuser(commandLine ...string) {
	command := exec.Command("env", commandLine...)
	command.Env = []string{"PATH=" + c.programDirectory, "PGHOST=" + c.dataDirectory, "PGPORT=" + c.port, "PGUSER=postgres"}
	runCommand(c.t, command)
}

func (c *cluster) formatURL(role string) string {
	return fmt.Sprintf("postgres://%s:%s@127.0.0.1:%s/%s?sslmode=disable", role, c.rolePassword, c.port, databaseName)
}

func (c *cluster) newDumpCommand(role, dumpPath string) *exec.Cmd {
	return exec.Command(filepath.Join(c.programDirectory, "pg_dump"), "--format=custom", "--file="+dumpPath, c.formatURL(role))
}
