shared:
  leaf: {type: simple, arrangement: alternate, persistence: evergreen, margin: entire, veins: looping, underside: rusty}
  flower: {color: [cream, white, yellow], type: catkin, posture: erect}
  fruit: {type: bur, color: [tan, yellow-green, brown], cluster: head, details: spiny}
species:
  - id: 407
    latin: Chrysolepis chrysophylla
    name: Golden chinquapin
    other_names: [Giant chinquapin, Golden chinkapin, Goldenleaf chestnut]
    synonyms: [Castanopsis chrysophylla]
    states: CA OR WA
    frequency: occasional
    plant: {habit: [tree, shrub], form: pyramidal, height_ft: [10, 100], spread: 0.5, density: dense}
    leaf: {length_in: [2, 6], outline: [lance, elliptic, oblong], ratio: 3.3, tip: [taper, acute], base: wedge, stalk: 0.1, color: dark, details: glossy}
    flower: {size_in: 2.5}
    fruit: {size_in: 1.4, count: 2}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: yellow, relief: coarse}
    account:
      look_for: Tapered, smooth-edged evergreen leaves that are dark green on top and gold underneath.
      description: A western relative of the chestnuts with two ways of growing. Among redwoods and Douglas-firs it is a straight tree with a dense, conical crown, while on dry ridges and in chaparral it stays a shrub with leaves folded upward along the midrib. Caterpillars of the golden hairstreak butterfly feed on it.
      size: Trees are 40 to 100 ft tall, with trunks 1 to 3 ft thick; the shrub form is about 10 to 15 ft.
      leaves: Alternate, leathery, lance-shaped and 2 to 6 in long, coated beneath with minute golden scales.
      flowers: Fluffy, cream-white spikes 1 to 3 in long stand at the branch tips from June into late summer, smelling strongly musky.
      fruit: A yellow-brown bur 1 to 1½ in across with branched spines, holding one to three angled nuts that ripen in their second fall.
      bark: Smooth and gray when young, later in thick, broad ridges with reddish furrows.
      twigs: Stiff and yellow-scurfy, with buds crowded at the end.
      habitat: Conifer forests and rocky slopes of the Coast Ranges, Klamath Mountains and Cascades, up to about 6,000 ft.
    similar:
      Chrysolepis sempervirens: A low mountain shrub with shorter, blunt-tipped leaves.
      Quercus chrysolepis: Bears acorns, and some of its leaves are usually spiny-toothed.
      Notholithocarpus densiflorus: Leaves are toothed, with strong parallel veins and pale fuzz beneath.
  - id: 408
    latin: Chrysolepis sempervirens
    name: Bush chinquapin
    other_names: [Sierra chinquapin, Sierra chinkapin]
    synonyms: [Castanopsis sempervirens]
    states: CA NV OR
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [1.5, 10], spread: 1.9, density: dense}
    leaf: {length_in: [1, 3], outline: [oblong, elliptic, oblanceolate], ratio: 2.8, tip: round, base: wedge, stalk: 0.15, color: yellow-green}
    flower: {size_in: 1.6}
    fruit: {size_in: 1.1, count: 3}
    bark: {type: smooth, color: gray-brown, twig: yellow}
    account:
      look_for: A low mountain shrub with blunt leaves, rusty gold beneath, and clusters of fiercely spiny burs.
      description: It spreads in broad, rounded patches among granite boulders and under open fir forest, often with manzanita and huckleberry oak. Winter snow presses the stems to the ground, where they take root. Flowers and year-old burs are commonly seen together.
      size: Mostly 1½ to 5 ft tall, at most 10 ft, and much wider than high.
      leaves: Alternate, evergreen, oblong and 1 to 3 in long, untoothed and dull yellowish or grayish green above.
      flowers: Stiff, off-white spikes 1 to 2 in long, whose rank smell carries along the trail in July and August.
      fruit: Golden brown burs about 1 in across, each with one to three shiny nuts that chipmunks harvest.
      bark: Thin, gray-brown and smooth even on old stems.
      twigs: Yellowish with fine scales, darkening later.
      habitat: Dry, rocky slopes from southern Oregon through the Sierra Nevada to southern California's peaks, mainly at 5,000 to 11,000 ft.
    similar:
      Chrysolepis chrysophylla: Leaves are longer and drawn to a point, and old bark is thick and furrowed.
      Quercus vacciniifolia: Leaves are smaller and pale gray-green beneath, and the fruit is an acorn.
