shared:
  plant: {habit: tree}
  leaf: {type: scale, arrangement: opposite, persistence: evergreen, length_in: [0.04, 0.1], scent: strong}
  fruit: {type: globe-cone, ratio: 1, parts: 8, scales: thick}
  bark: {type: fibrous, twig: red-brown}
species:
  - id: 213
    latin: Hesperocyparis arizonica
    name: Arizona cypress
    other_names: [Rough-bark Arizona cypress]
    synonyms: [Cupressus arizonica, Callitropsis arizonica]
    states: AZ CA NM TX
    frequency: occasional
    plant: {form: pyramidal, height_ft: [15, 80], spread: 0.5, density: dense}
    leaf: {color: blue-green}
    fruit: {color: [gray, red-brown], size_in: 1, details: [horned, bloom]}
    bark: {color: gray-brown, inner: red-brown}
    account:
      look_for: A straight, cone-shaped tree with gray-blue scaly foliage and woody cones like small soccer balls.
      description: Wild groves are scattered through the canyons of southwestern mountains, including the Chiricahuas, the Santa Catalinas and the Chisos. It is much more often seen planted, as a windbreak or yard tree. Smooth-barked trees around Sedona and the California groves are often ranked as separate species.
      size: Usually 30 to 60 ft tall, to 80 ft beside streams, with a trunk 1 to 3 ft thick. It stays low and bushy where fires recur.
      leaves: Pointed, waxy scales about 1/16 in long, often flecked with resin and somewhat skunky when bruised.
      flowers: Masses of yellow pollen cones ⅛ in long shed from late fall to early spring.
      fruit: Round cones about 1 in wide, with six or eight pointed shields. They ripen in two years and may stay shut for many more.
      bark: Furrowed and gray-brown on most old trunks, but on some it keeps peeling to a smooth cherry red.
      twigs: Four-sided, branching in all directions at wide angles.
      habitat: Canyon bottoms and rocky north slopes among oaks and pines, from 3,000 to 7,500 ft.
    similar:
      Juniperus deppeana: Bark is checkered, and the berrylike cones are only ½ in wide.
      Juniperus scopulorum: Bears small, soft blue cones instead of woody ones.
  - id: 214
    latin: Hesperocyparis bakeri
    name: Baker cypress
    other_names: [Modoc cypress, Siskiyou cypress]
    synonyms: [Cupressus bakeri, Callitropsis bakeri]
    states: CA OR
    frequency: scarce
    rare: true
    plant: {form: pyramidal, height_ft: [30, 100], spread: 0.33, density: sparse}
    leaf: {color: gray-green}
    fruit: {color: [gray, brown], size_in: 0.65, details: warty}
    bark: {type: peeling, color: red-brown, inner: red}
    account:
      look_for: A narrow, open cypress with threadlike gray-green twigs and small, warty, silvery cones.
      description: This hardy cypress is known from about a dozen far-flung localities in northern California and the Siskiyou Mountains of Oregon. Its seedlings need the bare, sunny ground left by fire, and without burning the groves are gradually shaded out by firs.
      size: Mostly 30 to 70 ft tall, rarely 100 ft, with a trunk up to 2 ft thick.
      leaves: Fragrant scales about 1/16 in long, each with an obvious pit that oozes a speck of resin.
      flowers: Pollen cones are barely ⅛ in long and yellow, appearing in late winter or spring.
      fruit: Round cones ½ to ¾ in wide, their six or eight scales blistered with resin, sealed until heated.
      bark: Reddish and curling off in thin plates, turning gray at the base of old trees.
      twigs: Very slender and slightly drooping, not arranged in flat sprays.
      habitat: Lava flows and serpentine slopes, from about 3,500 to 7,000 ft.
    similar:
      Hesperocyparis macnabiana: Broad and bushy, with flattened sprays and horned cones.
      Juniperus occidentalis: Also resin-dotted, but its cones are soft, blue and berrylike.
  - id: 215
    latin: Hesperocyparis forbesii
    name: Tecate cypress
    other_names: [Forbes cypress]
    synonyms: [Cupressus forbesii, Cupressus guadalupensis var. forbesii, Callitropsis forbesii]
    states: CA
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 33], spread: 0.75, bare_trunk: 0.1, stems: 3}
    leaf: {color: light}
    fruit: {color: [brown, gray], size_in: 1.1}
    bark: {type: mottled, color: red-brown, inner: red}
    account:
      look_for: A small, bright green cypress in chaparral, with polished bark peeling in patches of cherry red and brown.
      description: North of Mexico this tree grows on just a few mountains in San Diego and Orange counties. Fire kills it but releases its seeds, so a stand vanishes if it burns again before the young trees bear cones. Caterpillars of the rare Thorne's hairstreak feed on its foliage.
      size: Generally 10 to 25 ft tall, seldom over 30 ft, often with several trunks.
      leaves: Light to dull green scales about 1/16 in long, with little or no resin on the surface.
      flowers: Small yellowish pollen cones release their dust in late fall and winter.
      fruit: Dull brown balls 1 to 1¼ in wide with low knobs, clustered on the limbs for years.
      bark: Smooth, shedding thin curls even on old stems.
      twigs: Thin, rounded cords on upswept branches.
      habitat: Dry slopes and ravines, chiefly north-facing, from about 1,000 to 5,000 ft, as on Otay Mountain and Tecate Peak.
    similar:
      Juniperus californica: Has gray, shredding bark and smaller berrylike cones.
  - id: 216
    latin: Hesperocyparis goveniana
    name: Gowen cypress
    synonyms: [Cupressus goveniana, Callitropsis goveniana]
    states: CA
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: pyramidal, height_ft: [6, 33], spread: 0.5, density: sparse}
    leaf: {color: yellow-green}
    fruit: {color: [brown, gray], size_in: 0.65, ratio: 1.1}
    bark: {color: gray-brown, relief: fine}
    account:
      look_for: A small, thinly branched, yellowish green cypress with clusters of marble-sized cones.
      description: Federally listed as threatened, this cypress grows naturally in two places near Monterey, one in Del Monte Forest and one just inland from Point Lobos. On the poorest ground it forms a dwarf woodland with Bishop pine, bearing cones when only waist-high.
      size: Usually 15 to 25 ft tall, rarely over 30 ft, and much less on hardpan.
      leaves: Light green scales about 1/16 in long that lack resin dots and smell of lemon when rubbed.
      flowers: Yellow pollen cones about ⅛ in long tip the shoots in late winter.
      fruit: Nearly round, gray-brown cones ½ to ¾ in long, holding their dark seeds until fire or the death of the branch.
      bark: Smooth and brown at first, later gray and roughened into fibrous strips.
      twigs: Slender, squarish and spreading on all sides of the shoot.
      habitat: Acid, sandy, poorly drained marine terraces in pine forest and maritime chaparral, below 1,000 ft.
    similar:
      Hesperocyparis macrocarpa: A much larger, darker tree with cones 1 in long or more.
  - id: 217
    latin: Hesperocyparis macnabiana
    name: MacNab cypress
    other_names: [McNab's cypress, Shasta cypress]
    synonyms: [Cupressus macnabiana, Callitropsis macnabiana]
    states: CA
    frequency: scarce
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 40], spread: 1.05, bare_trunk: 0.08, stems: 3, density: dense}
    leaf: {type: [spray, scale], color: gray-green}
    fruit: {color: [brown, gray, red-brown], size_in: 0.8, parts: 6, details: horned}
    bark: {color: gray, inner: red-brown}
    account:
      look_for: A bushy gray-green cypress with flattened, sticky sprays and cones topped by curved horns.
      description: Often wider than it is tall, this many-stemmed tree grows in scattered groves in the hills around the Sacramento Valley. It is the only one of California's closed-cone cypresses with flat sprays, and on a hot day its spicy scent fills the air.
      size: Commonly 10 to 25 ft tall, at most 40 ft.
      leaves: Blunt, dull scales about 1/16 in long, each with an active gland that leaves a white bead of resin.
      flowers: Tiny tan pollen cones mature in fall and winter.
      fruit: Brown to gray cones up to 1 in wide, usually of six scales, the upper ones with prominent conical points.
      bark: Gray, furrowed and fibrous, not peeling in plates.
      twigs: Short and fine, dividing in a single plane.
      habitat: Chaparral and foothill woodland, mostly on serpentine, from about 1,000 to 3,000 ft.
    similar:
      Hesperocyparis sargentii: Usually has one trunk, thicker twigs that branch all around, and few resin dots.
  - id: 218
    latin: Hesperocyparis macrocarpa
    name: Monterey cypress
    synonyms: [Cupressus macrocarpa, Callitropsis macrocarpa]
    states: CA
    frequency: occasional
    rare: true
    plant: {form: flat-topped, height_ft: [30, 80], spread: 1.1, density: dense, details: [crooked, layered]}
    leaf: {color: dark}
    fruit: {color: [brown, gray], size_in: 1.25, ratio: 1.2, parts: 10}
    bark: {color: gray, inner: red-brown, relief: coarse}
    account:
      look_for: A wind-sculpted seaside tree with flat shelves of dense, dark green foliage and walnut-sized cones.
      description: Only two natural groves exist, facing each other across Carmel Bay at Cypress Point and Point Lobos. The tree has been planted along most of the California coast and now seeds itself there. In shelter it grows straight and massive, quite unlike the gnarled trees of the headlands.
      size: About 30 to 80 ft tall, with a trunk 2 to 5 ft thick.
      leaves: Plump, blunt scales under ⅛ in long, free of resin dots and wax, with a citrus smell when crushed.
      flowers: Yellow pollen cones up to ¼ in long shed in February and March.
      fruit: Slightly oblong, glossy brown cones 1 to 1½ in long with 8 to 12 scales, graying as they linger on the branch.
      bark: Thick and ridged, bleached pale by salt wind. An orange alga often coats the shaded limbs.
      twigs: Stout, ropelike and crowded into upswept tufts.
      habitat: Granite cliffs and headlands within reach of fog and sea spray.
    similar:
      Hesperocyparis goveniana: A small, paler tree with cones no more than ¾ in long.
  - id: 219
    latin: Hesperocyparis sargentii
    name: Sargent cypress
    other_names: [Sargent's cypress]
    synonyms: [Cupressus sargentii, Callitropsis sargentii]
    states: CA
    frequency: occasional
    rare: true
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 75], spread: 0.5}
    leaf: {color: gray-green}
    fruit: {color: [brown, gray], size_in: 0.85}
    bark: {color: dark-gray, inner: brown, relief: coarse}
    account:
      look_for: A dusty green cypress with thick, stringy bark, growing in groves on barren serpentine rock.
      description: Stands of this tree mark serpentine outcrops in the Coast Ranges from Mendocino County to Santa Barbara County. Most are of a single age, dating from the last fire. Trees beside creeks grow tall, while those on ridges may form a head-high forest.
      size: Usually 15 to 50 ft tall, ranging from under 10 ft to 75 ft.
      leaves: Dull, sometimes grayish scales less than ⅛ in long, with a dark pit that seldom yields resin.
      flowers: Yellow-brown pollen cones about ⅛ in long open from winter into early spring.
      fruit: Round cones ⅔ to 1 in wide, of six or eight low-knobbed scales, shiny brown before weathering gray.
      bark: Dark gray-brown to nearly black, deeply split into fibrous ridges.
      twigs: Rather thick and stiff, pointing every way.
      habitat: Rocky slopes, ridges and stream gullies in chaparral, from about 700 to 3,500 ft.
    similar:
      Hesperocyparis macnabiana: Has flat sprays dotted with white resin, and horned cones.
