//go:build !linux

package hugepage

// Only Linux has transparent huge pages.
func advisePages([]byte) {}
