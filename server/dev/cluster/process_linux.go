package cluster

import "syscall"

// newProcessAttributes makes the kernel stop the child even when its parent panics, times out or is killed.
func newProcessAttributes(credential *syscall.Credential, stopSignal syscall.Signal) *syscall.SysProcAttr {
	return &syscall.SysProcAttr{Credential: credential, Pdeathsig: stopSignal}
}
