-- A substring index of joke_search_texts, whose text is already normalized.
CREATE VIRTUAL TABLE `joke_search_index` USING fts5(
	`search_text`,
	tokenize = 'trigram case_sensitive 1',
	content = '',
	contentless_delete = 1
);
--> statement-breakpoint
CREATE TRIGGER `joke_search_texts_insert` AFTER INSERT ON `joke_search_texts`
BEGIN
	INSERT INTO `joke_search_index` (rowid, `search_text`) VALUES (new.`joke_row_id`, new.`search_text`);
END;
--> statement-breakpoint
CREATE TRIGGER `joke_search_texts_update` AFTER UPDATE OF `search_text` ON `joke_search_texts`
WHEN new.`search_text` <> old.`search_text`
BEGIN
	UPDATE `joke_search_index` SET `search_text` = new.`search_text` WHERE rowid = new.`joke_row_id`;
END;
--> statement-breakpoint
CREATE TRIGGER `joke_search_texts_delete` AFTER DELETE ON `joke_search_texts`
BEGIN
	DELETE FROM `joke_search_index` WHERE rowid = old.`joke_row_id`;
END;
--> statement-breakpoint
CREATE TRIGGER `performed_jokes_insert` AFTER INSERT ON `performed_jokes`
BEGIN
	UPDATE `performed_jokes`
	SET (`performed_at`, `venue_key`) = (
		SELECT iif(`deleted_at` IS NULL, `performed_at`, NULL), `venue_key` FROM `shows` WHERE `id` = new.`show_id`
	)
	WHERE rowid = new.rowid;
END;
--> statement-breakpoint
CREATE TRIGGER `shows_update` AFTER UPDATE OF `performed_at`, `venue_key`, `deleted_at` ON `shows`
BEGIN
	UPDATE `performed_jokes`
	SET `performed_at` = iif(new.`deleted_at` IS NULL, new.`performed_at`, NULL), `venue_key` = new.`venue_key`
	WHERE `show_id` = new.`id`;
END;
