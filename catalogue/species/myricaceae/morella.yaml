shared:
  leaf: {type: simple, arrangement: alternate, persistence: evergreen, base: wedge, stalk: 0.08}
  flower: {color: [yellow-green, green, red-brown], type: catkin, size_in: 0.6, cluster: axil}
  fruit: {type: berry, also: dry, cluster: axil, details: [bloom, warty]}
species:
  - id: 603
    latin: Morella californica
    name: Pacific wax myrtle
    other_names: [California wax myrtle, Pacific bayberry, California bayberry]
    synonyms: [Myrica californica]
    states: CA OR WA
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 40], spread: 0.9, density: dense}
    leaf: {length_in: [1.5, 5], outline: [oblanceolate, elliptic, lance], ratio: 4.5, margin: [toothed, entire], tip: acute, color: dark, underside: [green, pale], scent: faint, details: glossy}
    fruit: {color: [purple, black, gray], size_in: 0.25}
    bark: {type: smooth, color: gray, twig: green}
    account:
      look_for: Narrow, glossy, sparsely toothed evergreen leaves, with bumpy purple berries packed along the twigs.
      description: A dense shrub or small tree that seldom grows out of reach of ocean fog. With salal and shore pine it forms the wind-pruned thickets behind Northwest beaches. Flickers and yellow-rumped warblers feed on the waxy fruit in winter.
      size: From 6 ft on exposed headlands to 30 or even 40 ft in shelter.
      leaves: Alternate, 1½ to 5 in long, tapering gradually to the base, with minute black dots beneath and only a mild scent.
      flowers: Inconspicuous, in yellowish or reddish catkins under 1 in long, from March to June.
      fruit: Round, hard and ¼ in wide, dark purple under a thin whitish wax, ripe in early fall.
      bark: Thin, smooth and gray, usually patched with white lichen.
      twigs: Green and hairy at first, becoming dark brown.
      habitat: Dune hollows, coastal scrub, stream banks and moist forest edges near sea level.
    similar:
      Umbellularia californica: Leaves are untoothed and powerfully scented.
      Myrica gale: A low deciduous bog shrub with dull, blunt leaves.
  - id: 604
    latin: Morella caroliniensis
    name: Evergreen bayberry
    other_names: [Southern bayberry, Swamp bayberry, Pocosin bayberry]
    synonyms: [Myrica heterophylla, Myrica caroliniensis]
    states: AL AR DE FL GA LA MD MS NC NJ PA SC TX VA
    frequency: occasional
    plant: {habit: shrub, form: upright, height_ft: [3, 10], spread: 0.9}
    leaf: {persistence: [evergreen, deciduous], length_in: [2.5, 5], outline: [oblanceolate, obovate, elliptic], ratio: 2.7, margin: [toothed, entire], tip: [round, acute], color: dark, underside: [green, pale], scent: strong}
    fruit: {color: [gray, white], size_in: 0.15}
    bark: {type: smooth, color: dark-gray, twig: dark-brown}
    account:
      look_for: Broad, leathery bayberry leaves with yellow resin dots on the underside only, on blackish twigs.
      description: A sparsely branched shrub of boggy pineland, much less abundant than the wax myrtle that often grows beside it. It holds its foliage through most winters, though northern plants may be nearly bare by spring. Runners let it recover quickly after a burn.
      size: Usually 3 to 8 ft tall, now and then 10 ft, in small colonies.
      leaves: Alternate, aromatic and 2½ to 5 in long, up to 2 in wide, with a few shallow teeth near the blunt end.
      flowers: In short, greenish catkins on last year's wood in April, the sexes on separate plants.
      fruit: Hard, round and about ⅙ in wide, hairless under a coat of grayish white wax, from late summer into winter.
      bark: Smooth and dark gray on slender stems.
      twigs: Very dark and usually shaggy with short hairs.
      habitat: Pocosins, seepage bogs, wet savannas and bayheads, chiefly on the Coastal Plain.
    similar:
      Morella cerifera: Leaves are narrower and dotted with yellow resin on both sides.
      Morella pensylvanica: Drops its leaves in fall, and has gray twigs and larger berries.
      Morella inodora: Leaves are untoothed and have no scent.
  - id: 605
    latin: Morella cerifera
    name: Southern wax myrtle
    other_names: [Wax myrtle, Southern bayberry, Candleberry]
    synonyms: [Myrica cerifera, Myrica pusilla]
    states: AL AR DE FL GA LA MD MS NC NJ OK SC TX VA
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 35], spread: 1, stems: 5, density: dense}
    leaf: {length_in: [1.5, 4], outline: oblanceolate, ratio: 4.7, margin: [toothed, entire, coarse], tip: acute, color: yellow-green, underside: [green, rusty], scent: strong}
    fruit: {color: [gray, blue, white], size_in: 0.12, count: 14}
    bark: {type: smooth, color: light-gray, twig: brown}
    account:
      look_for: Narrow, olive-green, fragrant leaves speckled on both sides with golden dots, and tiny blue-gray berries.
      description: One of the most abundant shrubs of the southern coast, billowing along ditches and marsh edges on several crooked trunks. A dwarf, running form grows in dry pinelands. Its wax is made into candles, and its berries carry yellow-rumped warblers and tree swallows through the winter.
      size: Commonly 10 to 20 ft tall, but anywhere from 3 to 35 ft.
      leaves: Alternate and evergreen, 1½ to 4 in long, smaller toward the twig tips, usually with a few coarse teeth beyond the middle.
      flowers: Yellowish or red-tinged catkins about ½ in long, from February to April.
      fruit: Waxy, ⅛ in wide and crowded on the bare twig below the leaves of female plants.
      bark: Thin and smooth, pale gray to almost white.
      twigs: Slim and brown, glistening with rusty glands when new.
      habitat: Dune swales, brackish marsh borders, flatwoods, pond shores and old fields.
    similar:
      Morella pensylvanica: Has broader, blunter leaves that fall in winter, and larger berries.
      Morella caroliniensis: Leaves are wider, with resin dots only beneath.
      Baccharis halimifolia: Has gray-green, unscented leaves and cottony white seed heads.
  - id: 606
    latin: Morella inodora
    name: Odorless bayberry
    other_names: [Scentless bayberry, Odorless wax myrtle]
    synonyms: [Myrica inodora]
    states: AL FL GA LA MS
    frequency: scarce
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 23], spread: 0.75}
    leaf: {length_in: [1.5, 4], outline: [obovate, elliptic, oblanceolate], ratio: 2.5, margin: entire, tip: round, veins: faint, color: dark, underside: green, details: [glossy, rolled]}
    fruit: {color: [black, brown, gray], size_in: 0.27, count: 4}
    bark: {type: smooth, color: light-gray, twig: red-brown}
    account:
      look_for: Smooth-edged, leathery leaves with no scent, on a pale-barked swamp shrub with rough, dark berries.
      description: The odd one among the bayberries, lacking both the teeth and the fragrance of the rest. It is confined to a narrow belt near the Gulf, centered on the Florida Panhandle, where it hides among titi and hollies with very similar foliage.
      size: From 6 to 23 ft tall, sometimes with a single trunk.
      leaves: Alternate, glossy and blunt, 1½ to 4 in long, finely pitted, with the edges turned slightly under.
      flowers: In stubby catkins among the leaves from February to April.
      fruit: Roundish, warty and about ¼ in wide, blackish beneath a thin film of wax.
      bark: Smooth and nearly white.
      twigs: Stout, reddish brown and hairless.
      habitat: Bay swamps, bogs and the margins of blackwater streams and flatwoods ponds.
    similar:
      Morella caroliniensis: Its aromatic leaves usually have a few teeth.
      Cliftonia monophylla: Has showy spikes of white flowers and winged fruit.
      Ilex coriacea: Leaves have a few tiny bristle teeth, and the black berries are smooth and juicy.
  - id: 607
    latin: Morella pensylvanica
    name: Northern bayberry
    other_names: [Bayberry, Candleberry]
    synonyms: [Myrica pensylvanica]
    states: CT DC DE MA MD ME NC NH NJ NY OH PA RI VA VT
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [2, 12], spread: 1.4, density: dense}
    leaf: {persistence: [deciduous, evergreen], length_in: [1.5, 4], outline: [obovate, oblanceolate, elliptic], ratio: 2.6, margin: [toothed, entire], tip: [round, acute], color: green, underside: [green, hairy, pale], scent: strong, details: glossy}
    fruit: {color: [gray, white, blue], size_in: 0.2, count: 10}
    bark: {type: smooth, color: gray, twig: gray-brown}
    account:
      look_for: Clumps of chalky gray berries on stiff twigs, below blunt leaves with the scent of a bayberry candle.
      description: A rounded, suckering shrub that binds the back dunes from Maine to the Outer Banks, in company with beach plum and a great deal of poison ivy. It shrugs off salt spray and makes its own nitrogen. A few colonies grow inland as far as Lake Erie.
      size: Mostly 2 to 6 ft tall, up to 12 ft out of the wind.
      leaves: Alternate, 1½ to 4 in long, with a few low teeth near the tip and resin dots beneath. They bronze and drop late in fall, or last through winter in the South.
      flowers: Small yellowish green catkins, appearing before or with the new leaves from April to June.
      fruit: Hard, thickly waxed and about ⅕ in wide, fuzzy when young and lasting all winter.
      bark: Smooth and ashy gray.
      twigs: Gray-brown, with round, reddish buds.
      habitat: Dunes, coastal heaths, sterile fields and the edges of marshes and fens.
    similar:
      Morella cerifera: A taller evergreen with narrow, pointed leaves and smaller berries.
      Myrica gale: Has smaller, dull leaves and conelike clusters of waxless nutlets.
      Prunus maritima: Leaves are finely toothed all around and unscented.
