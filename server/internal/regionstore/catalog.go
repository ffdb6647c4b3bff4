package regionstore

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"dapple.app/server/internal/geo"
	"dapple.app/server/internal/region"
)

const (
	// pollInterval is how soon a replica notices an import. Polling, unlike LISTEN, needs no recovery after a lost connection.
	pollInterval = 2 * time.Second
	// Regions whose nearest ways are this similar in distance are taken to hold the same street.
	sameStreetToleranceM = 25
)

// Catalog holds the served regions in memory and follows imports. Lookups never block.
type Catalog struct {
	pool      *pgxpool.Pool
	names     []string
	preparers []func(*region.Region)

	refreshMutex sync.Mutex
	// corruptRevisions holds the revisions that failed with ErrCorrupt, which are not read again. refreshMutex guards it.
	// No two regions share a revision.
	corruptRevisions map[int64]bool
	corruptCount     atomic.Int64
	// regions is ordered by name, and is replaced as a whole.
	regions atomic.Pointer[[]*region.Region]
	isReady atomic.Bool
}

// NewCatalog returns an empty catalog for the regions with names, or for all regions when names is empty.
func NewCatalog(pool *pgxpool.Pool, names []string) *Catalog {
	catalog := &Catalog{pool: pool, names: names, corruptRevisions: map[int64]bool{}}
	catalog.regions.Store(&[]*region.Region{})
	return catalog
}

// AddPreparer registers a function that runs on each loaded region before it is served, concurrently with the other
// preparers. Call it before Refresh or Run.
func (c *Catalog) AddPreparer(prepare func(*region.Region)) {
	c.preparers = append(c.preparers, prepare)
}

// IsReady reports whether every region that is not corrupt has been loaded once. It stays false while all of them
// are corrupt. A later failure leaves it true.
func (c *Catalog) IsReady() bool { return c.isReady.Load() }

// CountCorruptRegions returns the number of regions whose stored revision is corrupt.
func (c *Catalog) CountCorruptRegions() int { return int(c.corruptCount.Load()) }

// ListRegions returns the served regions, ordered by name. The caller must not modify the slice.
func (c *Catalog) ListRegions() []*region.Region { return *c.regions.Load() }

// FindRegion returns a region with a way within region.CoverageRadiusM of every point. Where regions overlap it takes
// the one whose ways are nearest, and among equals the largest, whose routes are least constrained by its border.
func (c *Catalog) FindRegion(points ...geo.LatLng) (*region.Region, bool) {
	var best *region.Region
	var bestDistanceM float64
	for _, candidate := range c.ListRegions() {
		distanceM, isCovered := measureFurthestPoint(candidate, points)
		if !isCovered {
			continue
		}
		if best == nil || distanceM < bestDistanceM-sameStreetToleranceM ||
			distanceM <= bestDistanceM+sameStreetToleranceM && len(candidate.Edges) > len(best.Edges) {
			best, bestDistanceM = candidate, distanceM
		}
	}
	return best, best != nil
}

func measureFurthestPoint(r *region.Region, points []geo.LatLng) (furthestM float64, isCovered bool) {
	for _, point := range points {
		distanceM, isInRange := r.MeasureDistanceToNetwork(r.Projection.Project(point), region.CoverageRadiusM)
		if !isInRange {
			return 0, false
		}
		furthestM = max(furthestM, distanceM)
	}
	return furthestM, true
}

// Run refreshes the catalog until ctx ends, and then returns nil. Failures are logged and retried.
func (c *Catalog) Run(ctx context.Context) error {
	var lastFailure string
	for {
		// A failure that persists is logged once.
		if err := c.Refresh(ctx); err == nil {
			lastFailure = ""
		} else if ctx.Err() == nil && err.Error() != lastFailure {
			lastFailure = err.Error()
			slog.ErrorContext(ctx, "refresh regions", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(pollInterval):
		}
	}
}

// Refresh loads new and re-imported regions and drops deleted ones. A region that fails to load keeps its previous revision.
// A corrupt region is logged and skipped until it is imported again; that is no error.
func (c *Catalog) Refresh(ctx context.Context) error {
	c.refreshMutex.Lock()
	defer c.refreshMutex.Unlock()
	summaries, err := List(ctx, c.pool)
	if err != nil {
		return err
	}
	revisions := map[string]int64{}
	var storedNames []string
	for _, summary := range summaries {
		revisions[summary.Name], storedNames = summary.Revision, append(storedNames, summary.Name)
	}
	c.replaceRegions(func(r *region.Region) bool { return revisions[r.Name] == 0 })

	names := c.names
	if len(names) == 0 {
		names = storedNames
	}
	var failures []error
	corruptCount := 0
	for _, name := range names {
		failures = append(failures, c.refreshRegion(ctx, name, revisions[name]))
		if c.corruptRevisions[revisions[name]] {
			corruptCount++
		}
	}
	c.corruptCount.Store(int64(corruptCount))
	if err := errors.Join(failures...); err != nil {
		return fmt.Errorf("refresh catalog: %w", err)
	}
	if corruptCount == 0 || len(c.ListRegions()) > 0 {
		c.isReady.Store(true)
	}
	return nil
}

// refreshRegion loads the region name, unless storedRevision is already served or known to be corrupt.
func (c *Catalog) refreshRegion(ctx context.Context, name string, storedRevision int64) error {
	isCurrent := func(r *region.Region) bool { return r.Name == name && r.Revision == storedRevision }
	if c.corruptRevisions[storedRevision] || slices.ContainsFunc(c.ListRegions(), isCurrent) {
		return nil
	}
	err := c.loadRegion(ctx, name)
	// storedRevision is 0 for a region that was first imported after the listing, and the next refresh reads it again.
	if errors.Is(err, ErrCorrupt) && storedRevision != 0 {
		c.corruptRevisions[storedRevision] = true
		slog.ErrorContext(ctx, "region is corrupt", "name", name, "revision", storedRevision, "error", err)
		return nil
	}
	return err
}

func (c *Catalog) loadRegion(ctx context.Context, name string) error {
	startedAt := time.Now()
	loaded, err := Load(ctx, c.pool, name)
	if err != nil {
		return err
	}
	var preparations sync.WaitGroup
	for _, prepare := range c.preparers {
		preparations.Go(func() { prepare(loaded) })
	}
	preparations.Wait()
	c.replaceRegions(func(r *region.Region) bool { return r.Name == name }, loaded)
	// Loading leaves temporary buffers and the previous revision behind, which can be as large as the region itself.
	debug.FreeOSMemory()
	slog.InfoContext(ctx, "region loaded", "name", name, "revision", loaded.Revision, "edges", len(loaded.Edges), "durationMs", time.Since(startedAt).Milliseconds())
	return nil
}

func (c *Catalog) replaceRegions(isRemoved func(*region.Region) bool, added ...*region.Region) {
	regions := append(slices.DeleteFunc(slices.Clone(c.ListRegions()), isRemoved), added...)
	slices.SortFunc(regions, func(a, b *region.Region) int { return cmp.Compare(a.Name, b.Name) })
	c.regions.Store(&regions)
}
