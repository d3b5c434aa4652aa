shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, veins: straight}
  flower: {type: catkin, posture: hanging, details: bare-twig}
  fruit: {type: conelet, color: [brown, green], cluster: raceme}
species:
  - id: 123
    latin: Alnus alnobetula
    name: Green alder
    other_names: [Sitka alder, Slide alder, Mountain alder]
    synonyms: [Alnus viridis, Alnus crispa, Alnus sinuata]
    states: CA ID MA ME MI MN MT NC NH NY OR PA TN VT WA WI WY
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [3, 40], spread: 1.3, stems: 9}
    leaf: {length_in: [1, 5], outline: [ovate, elliptic, round], ratio: 1.3, margin: [fine, double], tip: [acute, round], base: round, stalk: 0.2, color: green, underside: [green, hairy], scent: faint, details: glossy}
    flower: {color: [yellow, yellow-green], size_in: 3.5, details: null}
    fruit: {also: winged, size_in: 0.6, ratio: 1.7, count: 4, details: stalked}
    bark: {type: lenticelled, color: gray, twig: red-brown}
    account:
      look_for: Shiny, finely toothed leaves, pointed buds, and little woody cones on thin stalks as long as themselves.
      description: A sprawling alder of cold places, with springy stems that lie flat under snow and rise again in spring. The taller western form, Sitka alder, fills avalanche tracks with nearly impassable tangles.
      size: Usually 3 to 12 ft tall; Sitka alder can become a bushy tree of 30 to 40 ft.
      leaves: Alternate, broadly oval and 1 to 5 in long, sticky when young and green on both sides. The teeth are fine and sharp, and doubled on western plants.
      flowers: Yellowish male catkins 2 to 5 in long open with the new leaves from May to July, later than those of other mountain alders.
      fruit: Egg-shaped cones about ⅝ in long, in loose clusters, shedding tiny nutlets with two broad, filmy wings.
      bark: Thin, smooth and gray, dotted with warty pale pores.
      twigs: Red-brown and slightly zigzag, with sharp, nearly stalkless buds.
      habitat: Slide paths, cold stream banks and rocky shores up to timberline; in the South, the high balds of Roan Mountain.
    similar:
      Alnus incana: Leaves are dull and coarsely double-toothed, and the buds are blunt and stalked.
      Alnus rubra: A tall tree whose leaf edges are tightly rolled under.
  - id: 124
    latin: Alnus incana
    name: Speckled alder
    other_names: [Gray alder, Thinleaf alder, Tag alder, Mountain alder]
    synonyms: [Alnus rugosa, Alnus tenuifolia]
    states: AZ CA CO CT IA ID IL IN MA MD ME MI MN MT ND NH NJ NM NV NY OH OR PA RI UT VA VT WA WI WV WY
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [8, 35], spread: 1, stems: 7}
    leaf: {length_in: [1.5, 4.5], outline: [ovate, elliptic], ratio: 1.4, margin: [double, coarse], tip: [acute, round], base: round, stalk: 0.22, color: dark, underside: [pale, hairy, green]}
    flower: {color: [red-brown, yellow], size_in: 2.5}
    fruit: {also: winged, size_in: 0.55, ratio: 1.4, count: 4, posture: hanging}
    bark: {type: lenticelled, color: gray-brown, twig: red-brown}
    account:
      look_for: Leaning dark stems speckled with pale dashes, dull double-toothed leaves, and small cones that hang on all winter.
      description: This is the thicket-forming alder of northern swamps, where it shelters woodcock and supplies beavers with dam timber. Its western race, thinleaf alder, lines mountain creeks and more often becomes a small tree. Bacteria in its root nodules add nitrogen to the soil.
      size: Mostly 8 to 25 ft tall, up to 35 ft in the West, with clustered stems 2 to 6 in thick.
      leaves: Alternate, oval and 1½ to 4½ in long, widest at or below the middle, with small teeth upon larger ones. Sunken veins wrinkle the top and form a ladder pattern on the paler underside.
      flowers: Purplish brown male catkins stretch to about 3 in and turn yellow with pollen from March to May, while the branches are bare.
      fruit: Woody, short-stalked cones about ½ in long, often nodding, with narrow-rimmed nutlets.
      bark: Smooth, gray to reddish brown, and marked with crosswise whitish or orange pores.
      twigs: Reddish brown, with blunt, stalked buds and a pith that is triangular in section.
      habitat: Swamps, bog margins, lakeshores and streamsides, climbing to 10,000 ft in the Rockies.
    similar:
      Alnus serrulata: Leaves are widest above the middle, with fine, even teeth.
      Alnus alnobetula: Leaves are shiny beneath, buds pointed, and cones long-stalked.
      Betula occidentalis: Bark is glossy bronze, and the soft cones fall apart when ripe.
  - id: 125
    latin: Alnus maritima
    name: Seaside alder
    states: DE GA MD OK
    frequency: scarce
    rare: true
    plant: {habit: [shrub, tree], form: upright, height_ft: [12, 33], spread: 0.75, stems: 6}
    leaf: {length_in: [2, 4], outline: [elliptic, obovate, oblong], ratio: 1.9, margin: fine, tip: [acute, round], base: wedge, stalk: 0.2, color: dark, underside: green, details: glossy}
    flower: {color: [yellow, yellow-green], size_in: 2, details: null}
    fruit: {size_in: 0.9, ratio: 1.35, count: 2, details: stalked}
    bark: {type: smooth, color: light-gray, twig: red-brown}
    account:
      look_for: A glossy-leaved alder standing in water, hung with yellow catkins in early fall instead of spring.
      description: The only native alder that blooms in autumn. It grows wild in three small areas hundreds of miles apart, on the Delmarva Peninsula, in northwestern Georgia and in south-central Oklahoma, probably the remnants of a once wide range.
      size: A clump of slender trunks 12 to 33 ft tall.
      leaves: Alternate, narrowly oval and 2 to 4 in long, rather leathery and deep shining green, with small, well-spaced single teeth.
      flowers: Golden male catkins up to 2½ in long dangle among full-grown leaves from August to October.
      fruit: Plump, dark cones ½ to 1⅛ in long, large for an alder, ripening a year after flowering.
      bark: Light gray to reddish brown and smooth, with faint pores.
      twigs: Slim and soon hairless, with stalked buds and no overwintering male catkins.
      habitat: Sunny edges of ponds, freshwater tidal rivers and spring-fed streams. Despite its name, it avoids salt water.
    similar:
      Alnus serrulata: Blooms on bare twigs in late winter, with duller leaves and cones about ½ in long.
  - id: 126
    latin: Alnus oblongifolia
    name: Arizona alder
    other_names: [New Mexican alder]
    states: AZ NM
    frequency: occasional
    rare: true
    plant: {habit: tree, form: oval, height_ft: [30, 100], spread: 0.55}
    leaf: {length_in: [2, 3.5], outline: [elliptic, ovate, lance], ratio: 1.8, margin: [double, toothed], tip: [acute, taper], base: wedge, stalk: 0.22, color: dark, underside: [green, hairy]}
    flower: {color: [yellow-green, yellow], size_in: 3}
    fruit: {size_in: 0.65, ratio: 1.6, count: 4}
    bark: {type: plated, color: gray-brown, twig: red-brown}
    account:
      look_for: A tall canyon-bottom tree with small woody cones and sharply double-toothed leaves that taper at both ends.
      description: One of the largest American alders, this straight-trunked tree shades trout streams below the Mogollon Rim and in the ranges to the south. It needs its roots in running water, so it seldom strays more than a few yards from the bank.
      size: Commonly 30 to 60 ft tall, sometimes 100 ft, with a trunk up to 3 ft thick.
      leaves: Alternate, narrowly oval to lance-shaped and 2 to 3½ in long, with a wedge-shaped base and some down along the veins beneath.
      flowers: Clustered greenish yellow catkins about 3 in long, shedding pollen in February and March.
      fruit: Short-stalked brown cones ½ to 1 in long that stay on the tree after the seeds drop.
      bark: Smooth and dark gray in youth, cracking into browner plates on old trunks.
      twigs: Slender and reddish, with resin-coated buds on short stalks.
      habitat: Rocky banks of permanent streams in oak and pine country, mostly from 3,500 to 7,500 ft.
    similar:
      Alnus incana: A clumped shrub of higher elevations, with broader leaves rounded at the base.
  - id: 127
    latin: Alnus rhombifolia
    name: White alder
    other_names: [California alder, Sierra alder]
    states: CA ID MT NV OR WA
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [35, 115], spread: 0.55}
    leaf: {length_in: [1.5, 4], outline: [ovate, elliptic, diamond], ratio: 1.6, margin: [fine, double], tip: [acute, round], base: wedge, stalk: 0.2, color: dark, underside: [green, hairy]}
    flower: {color: [yellow-green, yellow], size_in: 3.5}
    fruit: {size_in: 0.6, ratio: 1.7, count: 4}
    bark: {type: scaly, color: light-gray, inner: red-brown, twig: gray-brown, details: scars}
    account:
      look_for: A pale-trunked streamside tree with tiny woody cones and flat-edged, finely toothed leaves.
      description: The common alder of California's interior and southern canyons, and a dependable sign of water that flows all year. Seedlings spring up together on gravel scoured by floods, so the trees often stand in even-aged rows along the channel. They grow fast and rarely live a century.
      size: Typically 35 to 80 ft tall, rarely 115 ft, with one or several trunks 1 to 2 ft thick.
      leaves: Alternate, oval to somewhat diamond-shaped and 1½ to 4 in long, dark green above and yellow-green and finely downy beneath. The edge is not rolled under. They drop in late fall with little change of color.
      flowers: Slender greenish yellow male catkins up to 4 in long hang in bunches from leafless branches between January and April.
      fruit: Cones ½ to ¾ in long, green in summer and brown by fall, when siskins and goldfinches pick out the narrow-rimmed nutlets.
      bark: Whitish gray with dark eye-shaped branch scars, breaking into brown scales low on older trunks.
      twigs: Green at first, then grayish brown, with stalked, dark red buds.
      habitat: Banks of permanent creeks and rivers in foothills and mountains, up to about 8,000 ft.
    similar:
      Alnus rubra: Leaves have large, blunt teeth and edges that are rolled under.
      Alnus incana: A many-stemmed mountain shrub with coarsely double-toothed leaves.
  - id: 128
    latin: Alnus rubra
    name: Red alder
    other_names: [Oregon alder, Western alder]
    synonyms: [Alnus oregona]
    states: CA ID MT OR WA
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [40, 110], spread: 0.45, bare_trunk: 0.35}
    leaf: {length_in: [2, 6], outline: [ovate, elliptic], ratio: 1.55, margin: [double, coarse, scalloped], tip: acute, base: wedge, stalk: 0.17, color: dark, underside: [pale, rusty], details: rolled}
    flower: {color: [red-brown, red, yellow], size_in: 5}
    fruit: {size_in: 0.9, ratio: 1.7, count: 4, also: winged}
    bark: {type: mottled, color: light-gray, inner: white, twig: red-brown, relief: fine}
    account:
      look_for: Smooth trunks blotched white with lichen, and bluntly toothed leaves whose very edges are rolled under.
      description: The most abundant broadleaf tree of the Pacific Northwest lowlands. It seeds thickly into ground bared by logging, slides or floods, enriches the soil with nitrogen, and gives way to conifers after 60 to 80 years. From a distance its pale groves are often taken for birch.
      size: Usually 40 to 80 ft tall, reaching 110 ft on river flats, with a trunk 1 to 2½ ft thick.
      leaves: Alternate, broadly elliptic and 2 to 6 in long, with a straight vein running to each large tooth. They are deep green above and grayish beneath, with rusty hairs on the veins, and fall while still greenish.
      flowers: Male catkins 4 to 6 in long tint whole hillsides reddish in February and March, before leaf-out.
      fruit: Barrel-shaped woody cones up to 1¼ in long, releasing narrow-winged nutlets through fall and winter.
      bark: Thin and ash gray under its lichens and moss. Wounds turn a vivid rusty red, which gives the tree its name.
      twigs: Often three-angled when young, with club-shaped red buds on stalks.
      habitat: Stream bottoms, moist slopes, roadsides and cutover land, mostly below 2,500 ft and within 125 miles of the sea.
    similar:
      Alnus rhombifolia: Leaves are finely toothed, and their edges lie flat.
      Alnus alnobetula: A sprawling shrub with shiny, needle-toothed leaves and pointed buds.
      Betula papyrifera: The white bark peels in papery sheets.
  - id: 129
    latin: Alnus serrulata
    name: Smooth alder
    other_names: [Hazel alder, Tag alder, Common alder, Brookside alder]
    states: AL AR CT DC DE FL GA IL IN KS KY LA MA MD ME MO MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WV
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [6, 30], spread: 1, stems: 8}
    leaf: {length_in: [2, 5], outline: [obovate, elliptic], ratio: 1.5, margin: fine, tip: [round, acute], base: wedge, stalk: 0.14, color: green, underside: [green, hairy]}
    flower: {color: [yellow, brown, red], size_in: 2.5}
    fruit: {size_in: 0.55, ratio: 1.6, count: 4, posture: erect}
    bark: {type: smooth, color: gray-brown, twig: red-brown, details: fluted}
    account:
      look_for: A waterside shrub with upright little cones and blunt, finely toothed leaves that are widest beyond the middle.
      description: The only alder across most of the Southeast, growing in crooked clumps that lean over creeks and bind their banks. In winter it carries last year's cones and next spring's tight catkins on the same branch.
      size: Generally 6 to 15 ft tall, now and then a small tree of 30 ft.
      leaves: Alternate and 2 to 5 in long, narrowing to a wedge at the base, with tiny teeth along a slightly rippled edge. Both sides are green.
      flowers: Yellow-brown male catkins 2 to 3 in long loosen from February to April, beside tiny crimson female ones.
      fruit: Hard, dark brown cones about ½ in long, held erect in groups of three to five.
      bark: Gray-brown and smooth, a little fluted, with few and inconspicuous pores.
      twigs: Rusty-downy when new, with plump, two-scaled buds on stalks.
      habitat: Stream banks, pond margins, ditches and open swamps.
    similar:
      Alnus incana: Leaves are double-toothed and widest low down, and the bark has bold white speckles.
      Hamamelis virginiana: Leaves are lopsided at the base and wavy-toothed, and there are no cones.
