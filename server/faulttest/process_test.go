package faulttest

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"os/user"
	"strconv"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

// getCredential returns nil unless the tests run as root. PostgreSQL refuses to
// run as root, and file permissions would not stop a server that did.
var getCredential = sync.OnceValue(func() *syscall.Credential {
	if os.Geteuid() != 0 {
		return nil
	}
	nobody := lo.Must(user.Lookup("nobody"))
	return &syscall.Credential{Uid: uint32(lo.Must(strconv.Atoi(nobody.Uid))), Gid: uint32(lo.Must(strconv.Atoi(nobody.Gid)))}
})

// createDirectory returns a directory that an unprivileged command may write,
// with a path that is short enough for a Unix socket.
func createDirectory() (string, error) {
	directory, err := os.MkdirTemp("", "fault")
	if credential := getCredential(); err == nil && credential != nil {
		err = os.Chown(directory, int(credential.Uid), int(credential.Gid))
	}
	return directory, err
}

func createTestDirectory(t *testing.T) string {
	directory := lo.Must(createDirectory())
	t.Cleanup(func() { assert.NoError(t, os.RemoveAll(directory)) })
	return directory
}

func newUnprivilegedCommand(program string, args ...string) *exec.Cmd {
	command := exec.CommandContext(context.Background(), program, args...)
	command.Dir = "/"
	command.SysProcAttr = &syscall.SysProcAttr{Credential: getCredential()}
	return command
}

// process is a child process with its combined output.
type process struct {
	command *exec.Cmd
	exited  chan struct{}

	mutex  sync.Mutex
	output strings.Builder
}

func startProcess(command *exec.Cmd) (*process, error) {
	p := &process{command: command, exited: make(chan struct{})}
	command.Stdout, command.Stderr = p, p
	if err := command.Start(); err != nil {
		return nil, err
	}
	go func() {
		_ = command.Wait() // waitForExit reports the result.
		close(p.exited)
	}()
	return p, nil
}

func (p *process) Write(data []byte) (int, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.output.Write(data)
}

func (p *process) getOutput() string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.output.String()
}

func (p *process) isRunning() bool {
	select {
	case <-p.exited:
		return false
	default:
		return true
	}
}

func (p *process) waitUntilReady(isReady func() bool) error {
	if pollUntil(func() bool { return !p.isRunning() || isReady() }) && p.isRunning() {
		return nil
	}
	p.stop(syscall.SIGKILL)
	return fmt.Errorf("%s did not become ready:\n%s", p.command.Path, p.getOutput())
}

func (p *process) sendSignal(signal syscall.Signal) {
	_ = p.command.Process.Signal(signal) // It fails only if the process has exited.
}

func (p *process) waitForExit() (exitCode int) {
	<-p.exited
	return p.command.ProcessState.ExitCode()
}

func (p *process) stop(signal syscall.Signal) {
	p.sendSignal(signal)
	p.waitForExit()
}
