shared:
  leaf: {type: palmate-lobed, arrangement: alternate, persistence: deciduous, outline: round, veins: palmate, lobe_tip: pointed}
  flower: {color: [red, green, yellow-green]}
  fruit: {type: ball, color: [tan, brown, green], posture: hanging, details: stalked}
species:
  - id: 705
    latin: Platanus occidentalis
    name: American sycamore
    other_names: [Sycamore, Buttonwood, American planetree, Buttonball tree]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MO MS NC NE NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: tree, form: spreading, height_ft: [60, 130], spread: 0.85, details: [massive, crooked]}
    leaf: {length_in: [4, 9], outline: [round, ovate], ratio: 0.9, margin: [coarse, toothed], base: heart, stalk: 0.45, lobes: [3, 5], sinus: 0.22, color: light, underside: [green, hairy], autumn: tan}
    fruit: {size_in: 1.2, count: 1}
    bark: {type: mottled, color: gray-brown, inner: white, twig: tan}
    account:
      look_for: Bark that flakes in a jigsaw of brown, olive and cream, below upper limbs that are bone white.
      description: The most massive hardwood of the East, whose white branches trace the course of rivers across a winter landscape. Old trunks are often hollow and shelter swifts, owls and raccoons. The London planetree of city streets is its hybrid, with yellower bark and seed balls that usually hang in twos.
      size: Usually 60 to 100 ft tall, reaching 130 ft, with a trunk 3 to 8 ft thick.
      leaves: Alternate, 4 to 9 in long and a little wider, with 3 to 5 broad, shallow lobes edged with big pointed teeth. The hollow base of the stalk fits over next year's bud.
      flowers: Minute, packed in small balls as the leaves emerge in April or May, the female ones dull red.
      fruit: A firm tan ball 1 to 1½ in wide, hanging alone on a long stalk and crumbling into tufted seeds by spring.
      bark: Brown and scaly at the base, peeling higher up in thin, brittle sheets.
      twigs: Zigzag and orange-tan, ringed at each joint, with cone-shaped buds under a single scale.
      habitat: Stream banks, gravel bars and bottomland, sometimes seeding into old fields and mine spoil.
    similar:
      Acer saccharum: Leaves are opposite, and the gray bark never peels to white.
      Liquidambar styraciflua: Leaves are star-shaped and finely toothed, and the seed balls are spiky and woody.
  - id: 706
    latin: Platanus racemosa
    name: California sycamore
    other_names: [Western sycamore, Aliso, California planetree]
    states: CA
    frequency: common
    plant: {habit: tree, form: irregular, height_ft: [35, 100], spread: 0.9, stems: 2, details: [massive, crooked]}
    leaf: {length_in: [4, 12], ratio: 0.92, margin: [entire, toothed], base: flat, stalk: 0.3, lobes: [3, 5], sinus: 0.52, color: light, underside: [hairy, rusty], autumn: tan}
    fruit: {size_in: 1, cluster: spike, count: 5}
    bark: {type: mottled, color: tan, inner: white, twig: red-brown}
    account:
      look_for: Leaning, patchy white trunks along a creek, with large felted leaves and seed balls strung like beads.
      description: The great shade tree of California canyons, often forked near the ground, with limbs that twist outward or rest on the soil. It marks water close to the surface even where the bed is dry. Hummingbirds line their nests with down from its leaves, and a fungus often kills the first flush of foliage in wet springs.
      size: Usually 35 to 80 ft tall, sometimes 100 ft, with trunks up to 5 ft thick.
      leaves: Alternate, 4 to 12 in long, cut about halfway into 3 or 5 pointed lobes with smooth or sparsely toothed edges and tawny fuzz beneath.
      flowers: Tiny, in strings of marble-sized heads from February to April, the female heads dark red.
      fruit: Bristly tan balls about 1 in wide, 3 to 7 set directly on one hanging, zigzag stalk.
      bark: Smooth and mottled white, gray and tan, dark and furrowed only at the base.
      twigs: Woolly when new, then red-brown, with each bud hidden inside a leafstalk.
      habitat: Streamsides, washes and canyon floors from the Sacramento Valley south, mostly below 4,500 ft.
    similar:
      Acer macrophyllum: Leaves are opposite and not woolly, and the bark is ridged and brown.
  - id: 707
    latin: Platanus wrightii
    name: Arizona sycamore
    other_names: [Arizona planetree]
    synonyms: [Platanus racemosa var. wrightii]
    states: AZ NM
    frequency: common
    plant: {habit: tree, form: spreading, height_ft: [35, 80], spread: 1, stems: 2, details: crooked}
    leaf: {length_in: [5, 10], ratio: 0.95, margin: entire, base: heart, stalk: 0.3, lobes: [5, 7], sinus: 0.66, color: light, underside: [hairy, green], autumn: orange}
    fruit: {size_in: 0.9, cluster: raceme, count: 3}
    bark: {type: mottled, color: light-gray, inner: white, twig: tan}
    account:
      look_for: Gleaming white, arching limbs over a canyon stream, with star-shaped leaves cut into long fingers.
      description: One of the largest broadleaf trees of the Southwest, lining the creeks that run from the mountains toward the desert. Fallen limbs leave cavities where elegant trogons, small owls and woodpeckers nest. Its beams still hold up the roofs of the cliff dwelling at Montezuma Castle.
      size: Usually 35 to 60 ft tall, reaching 80 ft, with one or several trunks 2 to 4 ft thick.
      leaves: Alternate, 5 to 10 in long, usually with 5 or 7 narrow, smooth-edged lobes. They are downy beneath when young and turn rusty gold in November.
      flowers: Crowded in small round heads, reddish or green, that dangle among the new leaves in March and April.
      fruit: Fairly smooth brown balls up to 1 in wide, 2 to 4 to a string, each usually on a short stalk of its own.
      bark: White to pale green, shedding thin gray and buff flakes.
      twigs: Light brown and zigzag, with a leafy collar at the base of each young leaf.
      habitat: Rocky stream beds and canyon bottoms at about 2,000 to 6,500 ft.
    similar:
      Acer grandidentatum: Leaves are opposite, blunt-lobed and under 5 in long.
      Populus fremontii: Leaves are triangular and unlobed, and the trunk is deeply furrowed.
