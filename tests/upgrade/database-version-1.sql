-- A database that release 1.0 made and filled, as pg_dump wrote it. Never edit it.
CREATE FUNCTION public.stamp_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      begin
        new."changedIn" := pg_current_xact_id()::text::bigint;
        return new;
      end $$;
CREATE TABLE public.accounts (
    "shopId" uuid NOT NULL,
    phone text NOT NULL,
    "passcodeHash" text NOT NULL,
    "remindedAt" timestamp with time zone
);
CREATE TABLE public.deliveries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    "shopId" uuid NOT NULL,
    "quoteId" uuid NOT NULL,
    "orderId" uuid,
    "orderNumber" integer,
    "externalRef" text NOT NULL,
    status text NOT NULL,
    confirming boolean NOT NULL,
    "customerName" text NOT NULL,
    "customerPhone" text NOT NULL,
    "addressText" text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    "cashToCollect" bigint NOT NULL,
    fee integer NOT NULL,
    "driverName" text,
    "driverPhone" text,
    "driverSequence" integer DEFAULT 0 NOT NULL,
    note text,
    events jsonb NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "endedAt" timestamp with time zone,
    "listRank" bigint GENERATED ALWAYS AS ((seq +
CASE
    WHEN ("endedAt" IS NULL) THEN '1000000000000000'::bigint
    ELSE (0)::bigint
END)) STORED,
    "changedIn" bigint NOT NULL,
    CONSTRAINT deliveries_check CHECK ((("endedAt" IS NULL) = (status = ANY (ARRAY['requested'::text, 'assigned'::text, 'picked_up'::text])))),
    CONSTRAINT deliveries_status_check CHECK ((status = ANY (ARRAY['requested'::text, 'assigned'::text, 'picked_up'::text, 'delivered'::text, 'cancelled'::text, 'failed'::text])))
);
ALTER TABLE public.deliveries ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.deliveries_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.delivery_checks (
    "deliveryId" uuid NOT NULL,
    "dueAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.images (
    url text NOT NULL,
    "shopId" uuid NOT NULL,
    "createdAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.menu_deletions (
    id uuid NOT NULL,
    kind text NOT NULL,
    "shopId" uuid NOT NULL,
    "changedIn" bigint NOT NULL,
    CONSTRAINT menu_deletions_kind_check CHECK ((kind = ANY (ARRAY['sections'::text, 'products'::text])))
);
CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    "shopId" uuid NOT NULL,
    "refId" uuid,
    facts jsonb NOT NULL,
    read boolean DEFAULT false NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "changedIn" bigint NOT NULL
);
ALTER TABLE public.notifications ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.notifications_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.order_print_files (
    "orderId" uuid NOT NULL,
    "fileId" uuid NOT NULL
);
CREATE TABLE public.orders (
    id uuid NOT NULL,
    "shopId" uuid NOT NULL,
    number integer NOT NULL,
    source text DEFAULT 'platform'::text NOT NULL,
    status text NOT NULL,
    segment text NOT NULL,
    "statusEvents" jsonb NOT NULL,
    "rejectReason" text,
    "rejectNote" text,
    "cancelledBy" text,
    "cancelNote" text,
    items json NOT NULL,
    subtotal bigint NOT NULL,
    "deliveryFee" integer NOT NULL,
    total bigint NOT NULL,
    "customerName" text NOT NULL,
    "foldedName" text NOT NULL,
    "customerPhone" text NOT NULL,
    "addressText" text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    "deliveryMode" text DEFAULT 'none'::text NOT NULL,
    "deliveryId" uuid,
    "createdAt" timestamp with time zone NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL,
    "endedAt" timestamp with time zone,
    "changedIn" bigint NOT NULL,
    CONSTRAINT "orders_cancelledBy_check" CHECK (("cancelledBy" = ANY (ARRAY['customer'::text, 'platform'::text]))),
    CONSTRAINT orders_check CHECK ((total = (subtotal + "deliveryFee"))),
    CONSTRAINT "orders_deliveryMode_check" CHECK (("deliveryMode" = ANY (ARRAY['none'::text, 'driver'::text, 'self'::text]))),
    CONSTRAINT orders_segment_check CHECK ((segment = ANY (ARRAY['new'::text, 'active'::text, 'done'::text]))),
    CONSTRAINT orders_status_check CHECK ((status = ANY (ARRAY['new'::text, 'accepted'::text, 'preparing'::text, 'ready'::text, 'out_for_delivery'::text, 'delivered'::text, 'rejected'::text, 'cancelled'::text]))),
    CONSTRAINT status_has_its_event CHECK (((("statusEvents" -> '-1'::integer) ->> 'status'::text) = status))
);
CREATE TABLE public.passcode_tries (
    phone text NOT NULL,
    count integer NOT NULL,
    "nextTryAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.print_files (
    id uuid NOT NULL,
    "fileName" text NOT NULL,
    "mimeType" text NOT NULL,
    pages integer NOT NULL,
    "createdAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.products (
    id uuid NOT NULL,
    "shopId" uuid NOT NULL,
    "sectionId" uuid NOT NULL,
    name text NOT NULL,
    price integer NOT NULL,
    "imageUrl" text,
    description text,
    kind text NOT NULL,
    stage text DEFAULT 'none'::text NOT NULL,
    grade integer,
    branch text,
    "soldOut" boolean DEFAULT false NOT NULL,
    hidden boolean DEFAULT false NOT NULL,
    "updatedAt" timestamp with time zone NOT NULL,
    "changedIn" bigint NOT NULL,
    CONSTRAINT branch_fits_stage CHECK (((branch IS NULL) OR (stage = 'preparatory'::text))),
    CONSTRAINT grade_fits_stage CHECK (((grade IS NULL) OR ((stage = ANY (ARRAY['primary'::text, 'university'::text])) AND ((grade >= 1) AND (grade <= 6))) OR ((stage = 'intermediate'::text) AND ((grade >= 1) AND (grade <= 3))) OR ((stage = 'preparatory'::text) AND ((grade >= 4) AND (grade <= 6))))),
    CONSTRAINT products_branch_check CHECK ((branch = ANY (ARRAY['scientific'::text, 'literary'::text]))),
    CONSTRAINT products_kind_check CHECK ((kind = ANY (ARRAY['book'::text, 'notes'::text, 'stationery'::text, 'other'::text]))),
    CONSTRAINT products_price_check CHECK ((((price >= 250) AND (price <= 10000000)) AND ((price % 250) = 0))),
    CONSTRAINT products_stage_check CHECK ((stage = ANY (ARRAY['primary'::text, 'intermediate'::text, 'preparatory'::text, 'university'::text, 'none'::text]))),
    CONSTRAINT stage_fits_kind CHECK (((kind = ANY (ARRAY['book'::text, 'notes'::text])) = (stage <> 'none'::text)))
);
CREATE TABLE public.quotes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "shopId" uuid NOT NULL,
    "orderId" uuid,
    "customerName" text NOT NULL,
    "customerPhone" text NOT NULL,
    "addressText" text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    "cashToCollect" bigint NOT NULL,
    note text,
    fee integer NOT NULL,
    "quoteRef" text NOT NULL,
    "pickupLat" double precision NOT NULL,
    "pickupLng" double precision NOT NULL,
    "expiresAt" timestamp with time zone NOT NULL
);
CREATE TABLE public.sections (
    id uuid NOT NULL,
    "shopId" uuid NOT NULL,
    "nameAr" text NOT NULL,
    "nameEn" text,
    "sortOrder" integer NOT NULL,
    "changedIn" bigint NOT NULL
);
CREATE TABLE public.sessions (
    "tokenHash" text NOT NULL,
    "shopId" uuid NOT NULL,
    "lastUsedAt" timestamp with time zone NOT NULL,
    "lastEditNumber" bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.shops (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    "ownerUserId" uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    "logoUrl" text,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    "addressText" text DEFAULT ''::text NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    "rejectReason" text,
    "isOpen" boolean DEFAULT true NOT NULL,
    "pausedUntil" timestamp with time zone,
    "prepNote" text DEFAULT ''::text NOT NULL,
    "printingEnabled" boolean DEFAULT false NOT NULL,
    "printPriceBW" integer DEFAULT 100 NOT NULL,
    "printPriceColor" integer DEFAULT 250 NOT NULL,
    "bindingPrice" integer,
    language text NOT NULL,
    hours jsonb NOT NULL,
    "lastOrderNumber" integer DEFAULT 0 NOT NULL,
    "createdAt" timestamp with time zone NOT NULL,
    "deletedAt" timestamp with time zone,
    "changedIn" bigint NOT NULL,
    CONSTRAINT shops_hours_check CHECK ((jsonb_array_length(hours) = 7)),
    CONSTRAINT shops_language_check CHECK ((language = ANY (ARRAY['ar'::text, 'en'::text]))),
    CONSTRAINT shops_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'approved'::text, 'rejected'::text, 'suspended'::text])))
);
ALTER TABLE public.shops ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.shops_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.sms_codes (
    id uuid NOT NULL,
    phone text NOT NULL,
    purpose text NOT NULL,
    "codeHash" text NOT NULL,
    state text NOT NULL,
    "wrongTries" integer DEFAULT 0 NOT NULL,
    "lastWrongTryAt" timestamp with time zone,
    "createdAt" timestamp with time zone NOT NULL,
    CONSTRAINT sms_codes_purpose_check CHECK ((purpose = ANY (ARRAY['sign_up'::text, 'reset'::text]))),
    CONSTRAINT sms_codes_state_check CHECK ((state = ANY (ARRAY['sending'::text, 'sent'::text, 'unconfirmed'::text, 'used'::text])))
);
CREATE TABLE public.sms_counts (
    hour timestamp with time zone NOT NULL,
    count integer NOT NULL
);
CREATE TABLE public.socket_io_attachments (
    id bigint NOT NULL,
    created_at timestamp with time zone DEFAULT now(),
    payload bytea
);
CREATE SEQUENCE public.socket_io_attachments_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.socket_io_attachments_id_seq OWNED BY public.socket_io_attachments.id;
ALTER TABLE ONLY public.socket_io_attachments ALTER COLUMN id SET DEFAULT nextval('public.socket_io_attachments_id_seq'::regclass);
INSERT INTO public.accounts VALUES ('9bb32af2-2087-4516-976d-2c147af05cc0', '+9647700000101', '$argon2id$v=19$m=19456,t=2,p=1$UUNoGf8PpQi91nRbKEhLbA$8xzlr6zuS9iZlLcTuoDVF/XAUZ64CVl6I/1NO7nzzHc', NULL);
INSERT INTO public.deliveries OVERRIDING SYSTEM VALUE VALUES ('03918de7-bd4d-487d-9c69-091cf696d9ef', 1, '9bb32af2-2087-4516-976d-2c147af05cc0', 'af5d5626-b396-450c-ad98-bc321ef0de64', '6bf2f507-4631-47e6-aeac-d5cf24a765b7', 6, '03918de7-bd4d-487d-9c69-091cf696d9ef', 'assigned', false, 'Zainab Ali', '+9647700000142', 'Karrada, near Kahramana Square', 33.3062, 44.4252, 14000, 3000, 'حيدر كريم', '+9647800000311', 1, NULL, '[{"at": "2027-01-07T13:00:00.000Z", "status": "requested"}, {"at": "2027-01-07T13:00:00.000Z", "status": "assigned"}]', '2027-01-07 13:00:00+00', NULL, DEFAULT, 241398);
INSERT INTO public.deliveries OVERRIDING SYSTEM VALUE VALUES ('33724350-87a0-44e2-b2d8-8816664c6ccd', 2, '9bb32af2-2087-4516-976d-2c147af05cc0', '06e50c02-1f91-4bf4-8b76-0b5c4f02218d', NULL, NULL, '33724350-87a0-44e2-b2d8-8816664c6ccd', 'delivered', false, 'آلاء حسن', '+9647700000177', 'Mansour, 14 Ramadan Street', 33.3128, 44.3361, 15000, 3000, 'حيدر كريم', '+9647800000311', 1, 'الباب الأزرق', '[{"at": "2027-01-07T13:00:00.000Z", "status": "requested"}, {"at": "2027-01-07T13:00:00.000Z", "status": "assigned"}, {"at": "2027-01-07T13:00:00.000Z", "status": "picked_up"}, {"at": "2027-01-07T13:00:00.000Z", "status": "delivered"}]', '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', DEFAULT, 241409);
INSERT INTO public.deliveries OVERRIDING SYSTEM VALUE VALUES ('5ea215b7-965c-412f-805f-42bda17da322', 3, '9bb32af2-2087-4516-976d-2c147af05cc0', '6dc75351-5e85-425d-b2e3-4409723b253a', NULL, NULL, '5ea215b7-965c-412f-805f-42bda17da322', 'cancelled', false, 'Noor Hassan', '+9647700000177', 'Mansour, 14 Ramadan Street', 33.3128, 44.3361, 15000, 3000, NULL, NULL, 0, NULL, '[{"at": "2027-01-07T13:00:00.000Z", "status": "requested"}, {"at": "2027-01-07T13:00:00.000Z", "status": "cancelled"}]', '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', DEFAULT, 241416);
INSERT INTO public.delivery_checks VALUES ('03918de7-bd4d-487d-9c69-091cf696d9ef', '2027-01-07 13:02:00+00');
INSERT INTO public.images VALUES ('/images/a15bbc59-c208-4f93-b45b-56824e3bd910.jpg', '9bb32af2-2087-4516-976d-2c147af05cc0', '2027-01-07 13:00:00+00');
INSERT INTO public.images VALUES ('/images/00125734-7dd1-4c58-8098-721bd2df9d31.jpg', '9bb32af2-2087-4516-976d-2c147af05cc0', '2027-01-07 13:00:00+00');
INSERT INTO public.kysely_migration VALUES ('001-shops-and-accounts', '2027-01-08T01:13:36.247Z');
INSERT INTO public.kysely_migration VALUES ('002-files', '2027-01-08T01:13:36.263Z');
INSERT INTO public.kysely_migration VALUES ('003-menu', '2027-01-08T01:13:36.293Z');
INSERT INTO public.kysely_migration VALUES ('004-orders', '2027-01-08T01:13:36.320Z');
INSERT INTO public.kysely_migration VALUES ('005-deliveries', '2027-01-08T01:13:36.369Z');
INSERT INTO public.kysely_migration VALUES ('006-notifications', '2027-01-08T01:13:36.388Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.menu_deletions VALUES ('8d8ad1ee-ff00-45f7-bf67-ebca0a066524', 'products', '9bb32af2-2087-4516-976d-2c147af05cc0', 241352);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('853a3138-362f-4a43-9e5c-1212b3862b45', 1, '9bb32af2-2087-4516-976d-2c147af05cc0', NULL, '{"kind": "approval", "reason": null, "status": "approved"}', false, '2027-01-07 13:00:00+00', 241338);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('1f57e878-13c7-40d6-911f-afd4aa34576f', 2, '9bb32af2-2087-4516-976d-2c147af05cc0', 'ba0aef3a-d3be-4faa-b245-b0a16380ce15', '{"kind": "new_order", "total": 3100, "orderNumber": 1}', false, '2027-01-07 13:00:00+00', 241357);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('efe7cbdb-d444-4bad-b031-074fff544c00', 3, '9bb32af2-2087-4516-976d-2c147af05cc0', '811a8e12-2ea9-480c-8c98-af0f7b7cc5d5', '{"kind": "new_order", "total": 14000, "orderNumber": 2}', false, '2027-01-07 13:00:00+00', 241359);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('19924314-d544-4e8d-8d16-6625b96db630', 4, '9bb32af2-2087-4516-976d-2c147af05cc0', '07be5a08-3089-476b-ab23-5c045b231f9d', '{"kind": "new_order", "total": 14000, "orderNumber": 3}', false, '2027-01-07 13:00:00+00', 241365);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('d785f637-7dfc-4fbe-acc8-3f06808a41e5', 5, '9bb32af2-2087-4516-976d-2c147af05cc0', '1b573a4d-87be-4c7b-a32e-f1efa3f4d508', '{"kind": "new_order", "total": 14000, "orderNumber": 4}', false, '2027-01-07 13:00:00+00', 241377);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('4c2a79e8-c669-4a72-a8f8-898fb5b293ac', 6, '9bb32af2-2087-4516-976d-2c147af05cc0', '9dab3ca9-0468-4ab0-bf0a-ee9c36cf18bb', '{"kind": "new_order", "total": 14000, "orderNumber": 5}', false, '2027-01-07 13:00:00+00', 241381);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('d19215b6-d0b0-4cab-9564-c2146e09c56a', 7, '9bb32af2-2087-4516-976d-2c147af05cc0', '9dab3ca9-0468-4ab0-bf0a-ee9c36cf18bb', '{"by": "customer", "kind": "order_cancelled", "note": null, "orderNumber": 5}', false, '2027-01-07 13:00:00+00', 241383);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('ec323900-ccb2-4c1c-992d-b3201f87bd94', 8, '9bb32af2-2087-4516-976d-2c147af05cc0', '6bf2f507-4631-47e6-aeac-d5cf24a765b7', '{"kind": "new_order", "total": 14000, "orderNumber": 6}', false, '2027-01-07 13:00:00+00', 241385);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('025a9ee5-0911-40c9-9189-63c3136ed550', 9, '9bb32af2-2087-4516-976d-2c147af05cc0', '03918de7-bd4d-487d-9c69-091cf696d9ef', '{"kind": "delivery_update", "status": "assigned", "driverName": "حيدر كريم", "orderNumber": 6, "customerName": "Zainab Ali"}', false, '2027-01-07 13:00:00+00', 241398);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('2b8ec9bb-9f0a-46cc-a4a9-f3d2ffd8f4e1', 10, '9bb32af2-2087-4516-976d-2c147af05cc0', '33724350-87a0-44e2-b2d8-8816664c6ccd', '{"kind": "delivery_update", "status": "assigned", "driverName": "حيدر كريم", "orderNumber": null, "customerName": "آلاء حسن"}', false, '2027-01-07 13:00:00+00', 241405);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('c836f185-3b38-48a9-ad93-29620e324bd8', 11, '9bb32af2-2087-4516-976d-2c147af05cc0', '33724350-87a0-44e2-b2d8-8816664c6ccd', '{"kind": "delivery_update", "status": "picked_up", "driverName": "حيدر كريم", "orderNumber": null, "customerName": "آلاء حسن"}', false, '2027-01-07 13:00:00+00', 241407);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('efdf177f-8386-4f83-8e66-aeae5c778a3b', 12, '9bb32af2-2087-4516-976d-2c147af05cc0', '33724350-87a0-44e2-b2d8-8816664c6ccd', '{"kind": "delivery_update", "status": "delivered", "driverName": "حيدر كريم", "orderNumber": null, "customerName": "آلاء حسن"}', false, '2027-01-07 13:00:00+00', 241409);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('05f2b333-b1be-4f57-8745-f25467fd75c5', 13, '9bb32af2-2087-4516-976d-2c147af05cc0', '5ea215b7-965c-412f-805f-42bda17da322', '{"kind": "delivery_update", "status": "cancelled", "driverName": null, "orderNumber": null, "customerName": "Noor Hassan"}', false, '2027-01-07 13:00:00+00', 241416);
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES ('fb750f10-28ba-4a76-8621-9fc0f42e5be1', 14, '9bb32af2-2087-4516-976d-2c147af05cc0', NULL, '{"body": "نغلق مبكراً يوم الجمعة", "kind": "admin_note", "title": "عطلة"}', false, '2027-01-07 13:00:00+00', 241419);
INSERT INTO public.order_print_files VALUES ('ba0aef3a-d3be-4faa-b245-b0a16380ce15', '42711228-cd4d-4848-84fb-9af1f29a6e21');
INSERT INTO public.orders VALUES ('ba0aef3a-d3be-4faa-b245-b0a16380ce15', '9bb32af2-2087-4516-976d-2c147af05cc0', 1, 'platform', 'new', 'new', '[{"at": "2027-01-07T13:00:00.000Z", "status": "new"}]', NULL, NULL, NULL, NULL, '[{"productId":null,"name":"Chapter 3.pdf","qty":1,"unitPrice":100,"stage":"none","grade":null,"branch":null,"printJob":{"fileUrl":"/print-files/42711228-cd4d-4848-84fb-9af1f29a6e21","fileName":"Chapter 3.pdf","mimeType":"application/pdf","pages":1,"color":false,"copies":1,"binding":false,"price":100}}]', 100, 3000, 3100, 'Zainab Ali', 'zainab ali', '+9647700000142', 'Karrada, near Kahramana Square', 33.3062, 44.4252, 'none', NULL, '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', NULL, 241357);
INSERT INTO public.orders VALUES ('811a8e12-2ea9-480c-8c98-af0f7b7cc5d5', '9bb32af2-2087-4516-976d-2c147af05cc0', 2, 'platform', 'preparing', 'active', '[{"at": "2027-01-07T13:00:00.000Z", "status": "new"}, {"at": "2027-01-07T13:00:00.000Z", "status": "accepted"}, {"at": "2027-01-07T13:00:00.000Z", "status": "preparing"}]', NULL, NULL, NULL, NULL, '[{"productId":"c36c70dd-a9bd-49d1-a32b-6f19d81fa9a2","name":"ملزمة الفيزياء","qty":1,"unitPrice":8000,"stage":"preparatory","grade":6,"branch":"scientific","printJob":null},{"productId":"271c0e25-b1f1-4f1d-acbd-9ae766c2e630","name":"قلم جاف","qty":6,"unitPrice":500,"stage":"none","grade":null,"branch":null,"printJob":null}]', 11000, 3000, 14000, 'مؤيد عبد الله', 'مؤيد عبد الله', '+9647700000142', 'Karrada, near Kahramana Square', 33.3062, 44.4252, 'none', NULL, '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', NULL, 241363);
INSERT INTO public.orders VALUES ('07be5a08-3089-476b-ab23-5c045b231f9d', '9bb32af2-2087-4516-976d-2c147af05cc0', 3, 'platform', 'delivered', 'done', '[{"at": "2027-01-07T13:00:00.000Z", "status": "new"}, {"at": "2027-01-07T13:00:00.000Z", "status": "accepted"}, {"at": "2027-01-07T13:00:00.000Z", "status": "preparing"}, {"at": "2027-01-07T13:00:00.000Z", "status": "ready"}, {"at": "2027-01-07T13:00:00.000Z", "status": "out_for_delivery"}, {"at": "2027-01-07T13:00:00.000Z", "status": "delivered"}]', NULL, NULL, NULL, NULL, '[{"productId":"c36c70dd-a9bd-49d1-a32b-6f19d81fa9a2","name":"ملزمة الفيزياء","qty":1,"unitPrice":8000,"stage":"preparatory","grade":6,"branch":"scientific","printJob":null},{"productId":"271c0e25-b1f1-4f1d-acbd-9ae766c2e630","name":"قلم جاف","qty":6,"unitPrice":500,"stage":"none","grade":null,"branch":null,"printJob":null}]', 11000, 3000, 14000, 'Zainab Ali', 'zainab ali', '+9647700000142', 'Karrada, near Kahramana Square', 33.3062, 44.4252, 'self', NULL, '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', 241375);
INSERT INTO public.orders VALUES ('1b573a4d-87be-4c7b-a32e-f1efa3f4d508', '9bb32af2-2087-4516-976d-2c147af05cc0', 4, 'platform', 'rejected', 'done', '[{"at": "2027-01-07T13:00:00.000Z", "status": "new"}, {"at": "2027-01-07T13:00:00.000Z", "status": "rejected"}]', 'other', 'جرد', NULL, NULL, '[{"productId":"c36c70dd-a9bd-49d1-a32b-6f19d81fa9a2","name":"ملزمة الفيزياء","qty":1,"unitPrice":8000,"stage":"preparatory","grade":6,"branch":"scientific","printJob":null},{"productId":"271c0e25-b1f1-4f1d-acbd-9ae766c2e630","name":"قلم جاف","qty":6,"unitPrice":500,"stage":"none","grade":null,"branch":null,"printJob":null}]', 11000, 3000, 14000, 'Zainab Ali', 'zainab ali', '+9647700000142', 'Karrada, near Kahramana Square', 33.3062, 44.4252, 'none', NULL, '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', 241379);
INSERT INTO public.orders VALUES ('9dab3ca9-0468-4ab0-bf0a-ee9c36cf18bb', '9bb32af2-2087-4516-976d-2c147af05cc0', 5, 'platform', 'cancelled', 'done', '[{"at": "2027-01-07T13:00:00.000Z", "status": "new"}, {"at": "2027-01-07T13:00:00.000Z", "status": "cancelled"}]', NULL, NULL, 'customer', NULL, '[{"productId":"c36c70dd-a9bd-49d1-a32b-6f19d81fa9a2","name":"ملزمة الفيزياء","qty":1,"unitPrice":8000,"stage":"preparatory","grade":6,"branch":"scientific","printJob":null},{"productId":"271c0e25-b1f1-4f1d-acbd-9ae766c2e630","name":"قلم جاف","qty":6,"unitPrice":500,"stage":"none","grade":null,"branch":null,"printJob":null}]', 11000, 3000, 14000, 'Zainab Ali', 'zainab ali', '+9647700000142', 'Karrada, near Kahramana Square', 33.3062, 44.4252, 'none', NULL, '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', 241383);
INSERT INTO public.orders VALUES ('6bf2f507-4631-47e6-aeac-d5cf24a765b7', '9bb32af2-2087-4516-976d-2c147af05cc0', 6, 'platform', 'ready', 'active', '[{"at": "2027-01-07T13:00:00.000Z", "status": "new"}, {"at": "2027-01-07T13:00:00.000Z", "status": "accepted"}, {"at": "2027-01-07T13:00:00.000Z", "status": "preparing"}, {"at": "2027-01-07T13:00:00.000Z", "status": "ready"}]', NULL, NULL, NULL, NULL, '[{"productId":"c36c70dd-a9bd-49d1-a32b-6f19d81fa9a2","name":"ملزمة الفيزياء","qty":1,"unitPrice":8000,"stage":"preparatory","grade":6,"branch":"scientific","printJob":null},{"productId":"271c0e25-b1f1-4f1d-acbd-9ae766c2e630","name":"قلم جاف","qty":6,"unitPrice":500,"stage":"none","grade":null,"branch":null,"printJob":null}]', 11000, 3000, 14000, 'Zainab Ali', 'zainab ali', '+9647700000142', 'Karrada, near Kahramana Square', 33.3062, 44.4252, 'driver', '03918de7-bd4d-487d-9c69-091cf696d9ef', '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', NULL, 241394);
INSERT INTO public.orders VALUES ('bae27016-2a01-4d0b-830a-6d5fc1e5413c', '211d86a9-baec-4e55-a56f-d59150681f92', 1, 'platform', 'delivered', 'done', '[{"at": "2027-01-07T13:00:00.000Z", "status": "new"}, {"at": "2027-01-07T13:00:00.000Z", "status": "accepted"}, {"at": "2027-01-07T13:00:00.000Z", "status": "preparing"}, {"at": "2027-01-07T13:00:00.000Z", "status": "ready"}, {"at": "2027-01-07T13:00:00.000Z", "status": "out_for_delivery"}, {"at": "2027-01-07T13:00:00.000Z", "status": "delivered"}]', NULL, NULL, NULL, NULL, '[{"productId":"4588e5fe-2e94-4ecd-9bab-648770d97c16","name":"A4 notebook","qty":1,"unitPrice":1500,"stage":"none","grade":null,"branch":null,"printJob":null}]', 1500, 3000, 4500, '', '', '', '', 0, 0, 'self', NULL, '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', 241446);
INSERT INTO public.passcode_tries VALUES ('+9647700000199', 1, '2027-01-07 13:00:00+00');
INSERT INTO public.print_files VALUES ('42711228-cd4d-4848-84fb-9af1f29a6e21', 'Chapter 3.pdf', 'application/pdf', 1, '2027-01-07 13:00:00+00');
INSERT INTO public.products VALUES ('c36c70dd-a9bd-49d1-a32b-6f19d81fa9a2', '9bb32af2-2087-4516-976d-2c147af05cc0', '85f47318-70f0-4614-8a4f-883efe08d10b', 'ملزمة الفيزياء', 8000, '/images/a15bbc59-c208-4f93-b45b-56824e3bd910.jpg', 'الجزء الأول', 'notes', 'preparatory', 6, 'scientific', false, false, '2027-01-07 13:00:00+00', 241346);
INSERT INTO public.products VALUES ('271c0e25-b1f1-4f1d-acbd-9ae766c2e630', '9bb32af2-2087-4516-976d-2c147af05cc0', '85f47318-70f0-4614-8a4f-883efe08d10b', 'قلم جاف', 500, NULL, NULL, 'stationery', 'none', NULL, NULL, false, false, '2027-01-07 13:00:00+00', 241348);
INSERT INTO public.quotes VALUES ('1e36715b-6145-45df-a112-701498c08b94', '9bb32af2-2087-4516-976d-2c147af05cc0', NULL, 'Noor Hassan', '+9647700000188', 'Mansour, 14 Ramadan Street', 33.3128, 44.3361, 15000, NULL, 3000, '2fd638ec-dd02-4768-8013-b9ab3328a9a3', 33.3406, 44.3889, '2027-01-07 13:10:00+00');
INSERT INTO public.sections VALUES ('85f47318-70f0-4614-8a4f-883efe08d10b', '9bb32af2-2087-4516-976d-2c147af05cc0', 'Notebooks', NULL, 0, 241344);
INSERT INTO public.sessions VALUES ('BG69yhK85UHJcLCN51nbGQhzMC3DuJJl71wRsTKyi84', '9bb32af2-2087-4516-976d-2c147af05cc0', '2027-01-07 13:00:00+00', 0);
INSERT INTO public.shops OVERRIDING SYSTEM VALUE VALUES ('9bb32af2-2087-4516-976d-2c147af05cc0', 1, '0a61a40f-1081-46b0-a652-1c61a525acae', 'مكتبة دجلة', '+9647700000101', '/images/00125734-7dd1-4c58-8098-721bd2df9d31.jpg', 33.3406, 44.3889, 'Mutanabbi Street', 'approved', NULL, true, NULL, 'نجهّز الطلب خلال ساعة', true, 100, 250, 1000, 'ar', '[{"closed": false, "opensAt": "09:00", "weekday": 0, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 1, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 2, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 3, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 4, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 5, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 6, "closesAt": "21:00"}]', 6, '2027-01-07 13:00:00+00', NULL, 241354);
INSERT INTO public.shops OVERRIDING SYSTEM VALUE VALUES ('211d86a9-baec-4e55-a56f-d59150681f92', 2, '4d948a07-6fb9-4ab6-81f2-308fe7f8f754', '', '', NULL, 0, 0, '', 'approved', NULL, false, NULL, '', false, 100, 250, NULL, 'en', '[{"closed": false, "opensAt": "09:00", "weekday": 0, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 1, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 2, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 3, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 4, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 5, "closesAt": "21:00"}, {"closed": false, "opensAt": "09:00", "weekday": 6, "closesAt": "21:00"}]', 1, '2027-01-07 13:00:00+00', '2027-01-07 13:00:00+00', 241446);
INSERT INTO public.sms_codes VALUES ('73027d53-334a-4d0e-8c09-e4140905fbad', '+9647700000101', 'sign_up', 'NVeqPSDVh3PCB26VWoYtfsDpneS7B-niHCV1OqJhB54', 'used', 0, NULL, '2027-01-07 13:00:00+00');
INSERT INTO public.sms_counts VALUES ('2027-01-07 13:00:00+00', 2);
INSERT INTO public.socket_io_attachments VALUES (1, '2027-01-07 13:00:00+00', '\x78');
SELECT pg_catalog.setval('public.deliveries_seq_seq', 3, true);
SELECT pg_catalog.setval('public.notifications_seq_seq', 16, true);
SELECT pg_catalog.setval('public.shops_seq_seq', 2, true);
SELECT pg_catalog.setval('public.socket_io_attachments_id_seq', 1, true);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY ("shopId");
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT deliveries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT "deliveries_quoteId_key" UNIQUE ("quoteId");
ALTER TABLE ONLY public.delivery_checks
    ADD CONSTRAINT delivery_checks_pkey PRIMARY KEY ("deliveryId");
ALTER TABLE ONLY public.images
    ADD CONSTRAINT images_pkey PRIMARY KEY (url);
ALTER TABLE ONLY public.images
    ADD CONSTRAINT "images_shopId_url_key" UNIQUE ("shopId", url);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.menu_deletions
    ADD CONSTRAINT menu_deletions_pkey PRIMARY KEY (id, kind);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.order_print_files
    ADD CONSTRAINT order_print_files_pkey PRIMARY KEY ("fileId", "orderId");
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT "orders_shopId_number_key" UNIQUE ("shopId", number);
ALTER TABLE ONLY public.passcode_tries
    ADD CONSTRAINT passcode_tries_pkey PRIMARY KEY (phone);
ALTER TABLE ONLY public.print_files
    ADD CONSTRAINT print_files_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.quotes
    ADD CONSTRAINT quotes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sections
    ADD CONSTRAINT sections_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sections
    ADD CONSTRAINT "sections_shopId_id_key" UNIQUE ("shopId", id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY ("tokenHash");
ALTER TABLE ONLY public.shops
    ADD CONSTRAINT shops_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.shops
    ADD CONSTRAINT shops_seq_key UNIQUE (seq);
ALTER TABLE ONLY public.sms_codes
    ADD CONSTRAINT sms_codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sms_counts
    ADD CONSTRAINT sms_counts_pkey PRIMARY KEY (hour);
ALTER TABLE ONLY public.socket_io_attachments
    ADD CONSTRAINT socket_io_attachments_id_key UNIQUE (id);
CREATE INDEX "deliveries_orderId_idx" ON public.deliveries USING btree ("orderId");
CREATE INDEX "deliveries_shopId_changedIn_idx" ON public.deliveries USING btree ("shopId", "changedIn");
CREATE INDEX "deliveries_shopId_endedAt_idx" ON public.deliveries USING btree ("shopId", "endedAt");
CREATE INDEX "deliveries_shopId_listRank_idx" ON public.deliveries USING btree ("shopId", "listRank");
CREATE INDEX "delivery_checks_dueAt_idx" ON public.delivery_checks USING btree ("dueAt");
CREATE INDEX "menu_deletions_shopId_changedIn_idx" ON public.menu_deletions USING btree ("shopId", "changedIn");
CREATE INDEX "notifications_shopId_changedIn_idx" ON public.notifications USING btree ("shopId", "changedIn");
CREATE INDEX "notifications_shopId_idx" ON public.notifications USING btree ("shopId") WHERE (NOT read);
CREATE INDEX "notifications_shopId_seq_idx" ON public.notifications USING btree ("shopId", seq);
CREATE UNIQUE INDEX one_driver_per_order ON public.deliveries USING btree ("orderId") WHERE ("endedAt" IS NULL);
CREATE INDEX "order_print_files_orderId_idx" ON public.order_print_files USING btree ("orderId");
CREATE INDEX "orders_createdAt_idx" ON public.orders USING btree ("createdAt") WHERE (status = 'new'::text);
CREATE INDEX "orders_shopId_changedIn_idx" ON public.orders USING btree ("shopId", "changedIn");
CREATE INDEX "orders_shopId_endedAt_idx" ON public.orders USING btree ("shopId", "endedAt") WHERE (status = 'delivered'::text);
CREATE INDEX "orders_shopId_segment_number_idx" ON public.orders USING btree ("shopId", segment, number);
CREATE INDEX "products_imageUrl_idx" ON public.products USING btree ("imageUrl") WHERE ("imageUrl" IS NOT NULL);
CREATE INDEX "products_sectionId_idx" ON public.products USING btree ("sectionId");
CREATE INDEX "products_shopId_changedIn_idx" ON public.products USING btree ("shopId", "changedIn");
CREATE INDEX "quotes_orderId_idx" ON public.quotes USING btree ("orderId");
CREATE INDEX "quotes_shopId_idx" ON public.quotes USING btree ("shopId");
CREATE INDEX "sessions_lastUsedAt_idx" ON public.sessions USING btree ("lastUsedAt");
CREATE INDEX "sessions_shopId_idx" ON public.sessions USING btree ("shopId");
CREATE INDEX "shops_deletedAt_idx" ON public.shops USING btree ("deletedAt") WHERE ("deletedAt" IS NOT NULL);
CREATE INDEX sms_codes_phone_idx ON public.sms_codes USING btree (phone);
CREATE TRIGGER stamp BEFORE INSERT OR UPDATE ON public.deliveries FOR EACH ROW EXECUTE FUNCTION public.stamp_change();
CREATE TRIGGER stamp BEFORE INSERT ON public.menu_deletions FOR EACH ROW EXECUTE FUNCTION public.stamp_change();
CREATE TRIGGER stamp BEFORE INSERT OR UPDATE ON public.notifications FOR EACH ROW EXECUTE FUNCTION public.stamp_change();
CREATE TRIGGER stamp BEFORE INSERT OR UPDATE ON public.orders FOR EACH ROW EXECUTE FUNCTION public.stamp_change();
CREATE TRIGGER stamp BEFORE INSERT OR UPDATE ON public.products FOR EACH ROW EXECUTE FUNCTION public.stamp_change();
CREATE TRIGGER stamp BEFORE INSERT OR UPDATE ON public.sections FOR EACH ROW EXECUTE FUNCTION public.stamp_change();
CREATE TRIGGER stamp_insert BEFORE INSERT ON public.shops FOR EACH ROW EXECUTE FUNCTION public.stamp_change();
CREATE TRIGGER stamp_update BEFORE UPDATE ON public.shops FOR EACH ROW WHEN ((old."lastOrderNumber" = new."lastOrderNumber")) EXECUTE FUNCTION public.stamp_change();
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT "accounts_shopId_fkey" FOREIGN KEY ("shopId") REFERENCES public.shops(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT "deliveries_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT "deliveries_shopId_fkey" FOREIGN KEY ("shopId") REFERENCES public.shops(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.delivery_checks
    ADD CONSTRAINT "delivery_checks_deliveryId_fkey" FOREIGN KEY ("deliveryId") REFERENCES public.deliveries(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.products
    ADD CONSTRAINT image_of_same_shop FOREIGN KEY ("shopId", "imageUrl") REFERENCES public.images("shopId", url);
ALTER TABLE ONLY public.images
    ADD CONSTRAINT "images_shopId_fkey" FOREIGN KEY ("shopId") REFERENCES public.shops(id);
ALTER TABLE ONLY public.shops
    ADD CONSTRAINT logo_of_same_shop FOREIGN KEY (id, "logoUrl") REFERENCES public.images("shopId", url);
ALTER TABLE ONLY public.menu_deletions
    ADD CONSTRAINT "menu_deletions_shopId_fkey" FOREIGN KEY ("shopId") REFERENCES public.shops(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT "notifications_shopId_fkey" FOREIGN KEY ("shopId") REFERENCES public.shops(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.order_print_files
    ADD CONSTRAINT "order_print_files_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT "orders_shopId_fkey" FOREIGN KEY ("shopId") REFERENCES public.shops(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.order_print_files
    ADD CONSTRAINT print_file_exists FOREIGN KEY ("fileId") REFERENCES public.print_files(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.products
    ADD CONSTRAINT "products_shopId_fkey" FOREIGN KEY ("shopId") REFERENCES public.shops(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.quotes
    ADD CONSTRAINT "quotes_orderId_fkey" FOREIGN KEY ("orderId") REFERENCES public.orders(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.quotes
    ADD CONSTRAINT "quotes_shopId_fkey" FOREIGN KEY ("shopId") REFERENCES public.shops(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.products
    ADD CONSTRAINT section_of_same_shop FOREIGN KEY ("shopId", "sectionId") REFERENCES public.sections("shopId", id);
ALTER TABLE ONLY public.sections
    ADD CONSTRAINT "sections_shopId_fkey" FOREIGN KEY ("shopId") REFERENCES public.shops(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_shopId_fkey" FOREIGN KEY ("shopId") REFERENCES public.accounts("shopId") ON DELETE CASCADE;
