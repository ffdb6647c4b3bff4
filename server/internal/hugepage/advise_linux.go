package hugepage

import "syscall"

func advisePages(pages []byte) {
	// It fails on a kernel without transparent huge pages, where the memory keeps its normal pages.
	_ = syscall.Madvise(pages, syscall.MADV_HUGEPAGE)
}
