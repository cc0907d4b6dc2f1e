package cluster

import "syscall"

// newProcessAttributes cannot tie the child to its parent, because macOS has no parent-death signal.
func newProcessAttributes(credential *syscall.Credential, _ syscall.Signal) *syscall.SysProcAttr {
	return &syscall.SysProcAttr{Credential: credential}
}
