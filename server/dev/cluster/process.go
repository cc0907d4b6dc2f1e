package cluster

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"time"
)

const (
	startTimeout = 3 * time.Minute
	pollInterval = 50 * time.Millisecond
	logTailBytes = 4 << 10
)

// Process is a child process that can be stopped and started again. Its methods are not safe for concurrent use.
type Process struct {
	// Arguments and Environment apply at the next Start. No variable is inherited.
	Arguments   []string
	Environment map[string]string
	// LogFile collects stdout and stderr of every run.
	LogFile string

	name string
	// stopSignal ends the process and its children without waiting for clients.
	stopSignal syscall.Signal
	credential *syscall.Credential
	checkReady func(context.Context) error

	command *exec.Cmd
	exited  chan struct{}
}

// addProcess starts process, and makes Close stop it.
func (c *Cluster) addProcess(ctx context.Context, process *Process) error {
	process.LogFile = filepath.Join(c.Directory, process.name+".log")
	c.processes = append(c.processes, process)
	return process.Start(ctx)
}

// Start runs the process and returns once it answers.
func (p *Process) Start(ctx context.Context) error {
	log, err := os.OpenFile(p.LogFile, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer log.Close()

	command := p.newCommand(p.Arguments...)
	command.Stdout, command.Stderr = log, log
	if err := command.Start(); err != nil {
		return fmt.Errorf("start %s: %w", p.name, err)
	}
	exited := make(chan struct{})
	p.command, p.exited = command, exited
	go func() {
		_ = command.Wait() // WaitForExit reports the exit code.
		close(exited)
	}()
	return p.waitUntilReady(ctx)
}

// newCommand returns a command with the user and the environment of the process.
func (p *Process) newCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(arguments[0], arguments[1:]...)
	command.Dir = "/"
	command.Env = []string{}
	for name, value := range p.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	command.SysProcAttr = newProcessAttributes(p.credential, p.stopSignal)
	return command
}

func (p *Process) waitUntilReady(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for {
		err := p.checkReady(ctx)
		if err == nil {
			return nil
		}
		select {
		case <-time.After(pollInterval):
		case <-p.exited:
			return fmt.Errorf("%s ended during its start (%s):\n%s", p.name, p.command.ProcessState, p.readLogTail())
		case <-ctx.Done():
			return fmt.Errorf("wait for %s: %w\n%s", p.name, err, p.readLogTail())
		}
	}
}

// GetPID returns the process id of the latest run.
func (p *Process) GetPID() int {
	return p.command.Process.Pid
}

// SendSignal signals the latest run.
func (p *Process) SendSignal(signal syscall.Signal) error {
	return p.command.Process.Signal(signal)
}

// WaitForExit returns the exit code of the latest run, which is -1 when a signal ended it.
func (p *Process) WaitForExit() int {
	<-p.exited
	return p.command.ProcessState.ExitCode()
}

// Stop ends the process at once, if it is running. A server or Redis gets SIGKILL, and PostgreSQL a fast shutdown.
func (p *Process) Stop() {
	if p.command != nil {
		_ = p.SendSignal(p.stopSignal) // It fails only when the process has already ended.
		p.WaitForExit()
	}
}

func (p *Process) readLogTail() string {
	content, err := os.ReadFile(p.LogFile)
	if err != nil {
		return err.Error()
	}
	return string(content[max(0, len(content)-logTailBytes):])
}
