DROP TABLE pings, shares;
DROP FUNCTION notify_ping, notify_share_change;
