package main

import (
	"fmt"
	"io"
	"sync"
	"time"
)

// progressInterval is the shortest time between two lines within a stage.
const progressInterval = 3 * time.Second

// progressPrinter implements importer.Progress with plain lines, which suit a terminal and a job log alike.
type progressPrinter struct {
	output    io.Writer
	startedAt time.Time

	mutex                sync.Mutex
	description          string
	stepCount, doneCount int
	printedAt            time.Time
}

func (p *progressPrinter) StartStage(description string, stepCount int) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.description, p.stepCount, p.doneCount = description, stepCount, 0
	p.printLine("")
}

func (p *progressPrinter) Advance(stepCount int) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.doneCount += stepCount
	switch {
	case time.Since(p.printedAt) < progressInterval:
	case p.stepCount > 0:
		p.printLine(fmt.Sprintf(": %d%%", 100*p.doneCount/p.stepCount))
	default:
		p.printLine(fmt.Sprintf(": %d", p.doneCount))
	}
}

func (p *progressPrinter) printLine(suffix string) {
	p.printedAt = time.Now()
	// An import must not fail because its progress cannot be shown.
	_, _ = fmt.Fprintf(p.output, "%4.0f s  %s%s\n", p.printedAt.Sub(p.startedAt).Seconds(), p.description, suffix)
}
