//go:build system

package systemtest

import (
	"errors"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// process is a child process that can be killed and started again. All runs share one log file.
type process struct {
	t          *testing.T
	name       string
	newCommand func() *exec.Cmd
	// readyText is what the process logs once per run, when it accepts work.
	readyText string
	logPath   string
	command   *exec.Cmd
	exited    chan struct{}
	exitErr   error
}

// startProcess starts a process that receives SIGINT when t ends.
func startProcess(t *testing.T, name, readyText string, newCommand func() *exec.Cmd) *process {
	p := &process{t: t, name: name, newCommand: newCommand, readyText: readyText, logPath: filepath.Join(t.TempDir(), "log")}
	t.Cleanup(func() {
		if p.exited != nil && p.isRunning() {
			p.sendSignal(syscall.SIGINT)
			p.requireCleanExit()
		}
		if t.Failed() {
			lines := strings.Split(p.readLog(), "\n")
			t.Logf("last log lines of %s:\n%s", name, strings.Join(lines[max(0, len(lines)-15):], "\n"))
		}
	})
	p.start()
	return p
}

func (p *process) start() {
	logFile, err := os.OpenFile(p.logPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	require.NoError(p.t, err)
	earlierRunCount := strings.Count(p.readLog(), p.readyText)
	p.command = p.newCommand()
	p.command.Stdout, p.command.Stderr = logFile, logFile
	require.NoError(p.t, errors.Join(p.command.Start(), logFile.Close()))

	p.exited = make(chan struct{})
	go func() {
		p.exitErr = p.command.Wait()
		close(p.exited)
	}()
	waitUntil(p.t, p.name+" is ready", func() bool {
		require.True(p.t, p.isRunning(), "%s exited during startup", p.name)
		return strings.Count(p.readLog(), p.readyText) > earlierRunCount
	})
}

func (p *process) isRunning() bool {
	select {
	case <-p.exited:
		return false
	default:
		return true
	}
}

func (p *process) sendSignal(signal syscall.Signal) {
	require.NoError(p.t, p.command.Process.Signal(signal))
}

func (p *process) requireCleanExit() {
	waitUntil(p.t, p.name+" has exited", func() bool { return !p.isRunning() })
	require.NoError(p.t, p.exitErr, "exit status of %s", p.name)
}

// kill sends SIGKILL to p and its children. PostgreSQL's children are not in its process group, so
// they are listed by parent id, while SIGSTOP keeps that list from changing.
func (p *process) kill() {
	p.sendSignal(syscall.SIGSTOP)
	defer func() {
		p.sendSignal(syscall.SIGKILL)
		<-p.exited
	}()
	const noMatchExitCode = 1
	output, err := exec.Command("pgrep", "-P", strconv.Itoa(p.command.Process.Pid)).Output()
	if exitErr, ok := errors.AsType[*exec.ExitError](err); !ok || exitErr.ExitCode() != noMatchExitCode {
		require.NoError(p.t, err)
	}
	for field := range strings.FieldsSeq(string(output)) {
		childID, err := strconv.Atoi(field)
		require.NoError(p.t, err)
		require.NoError(p.t, syscall.Kill(childID, syscall.SIGKILL))
	}
}

func (p *process) readLog() string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(content)
}

// runCommand returns the output of command, which must succeed.
func runCommand(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command, output)
	return string(output)
}

func findFreePort(t *testing.T) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}
