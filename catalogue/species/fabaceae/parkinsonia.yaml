shared:
  plant: {habit: [tree, shrub], thorns: always, density: sparse}
  leaf: {type: [bipinnate, leafless], arrangement: alternate, persistence: deciduous, margin: entire, tip: round, veins: faint, underside: green}
  flower: {color: yellow, type: open, petals: 5, cluster: raceme}
  fruit: {type: pod, color: [tan, brown], posture: hanging}
species:
  - id: 379
    latin: Parkinsonia florida
    name: Blue paloverde
    other_names: [Blue palo verde]
    synonyms: [Cercidium floridum]
    states: AZ CA NV
    frequency: common
    plant: {form: spreading, height_ft: [15, 40], spread: 1.15, stems: 2, bare_trunk: 0.15, details: drooping}
    leaf: {type: [bipinnate, leafless, pinnate], length_in: [0.5, 1], outline: [oblong, obovate], ratio: 1.9, pinnae: [2, 2], leaflets: [4, 8], leaflet_in: 0.22, color: blue-green}
    flower: {size_in: 0.75}
    fruit: {size_in: 2.8, ratio: 5.5}
    bark: {type: smooth, color: green, twig: green}
    account:
      look_for: A wash-side tree with blue-green branches, small thorns along the twigs and flowers with five yellow petals.
      description: Leafless most of the year, it lives by the chlorophyll in its bark. In spring it marks desert drainages with ribbons of solid yellow, about two weeks ahead of the foothill paloverde on the slopes above.
      size: Usually 15 to 30 ft tall, up to 40 ft, with branches sweeping near the ground.
      leaves: Up to 1 in long, on a short stalk that forks in two, each fork with 2 to 4 pairs of leaflets about ¼ in long.
      flowers: Bright yellow and ¾ in wide, in short clusters from late March through April.
      fruit: A flat, straw-colored pod 1½ to 4 in long, barely narrowed between the seeds.
      bark: Smooth and bluish green, turning rough and gray on old trunks.
      twigs: Slightly zigzag and drooping, with a ¼ in spine at the joints.
      habitat: Sandy washes and floodplains below about 4,000 ft.
    similar:
      Parkinsonia microphylla: Yellow-green, with spine-tipped twigs, tinier leaflets and one whitish petal.
      Canotia holacantha: Has upright, rushlike twigs and woody capsules instead of pods.
  - id: 380
    latin: Parkinsonia microphylla
    name: Foothill paloverde
    other_names: [Yellow paloverde, Littleleaf paloverde, Foothill palo verde]
    synonyms: [Cercidium microphyllum]
    states: AZ CA
    frequency: common
    plant: {form: round, height_ft: [10, 26], spread: 1.15, stems: 4, bare_trunk: 0.12}
    leaf: {type: [bipinnate, pinnate, leafless], length_in: [0.5, 1.5], outline: [elliptic, round], ratio: 1.4, stalk: 0, pinnae: [2, 2], leaflets: [8, 16], leaflet_in: 0.06, color: yellow-green}
    flower: {color: [yellow, cream], size_in: 0.5}
    fruit: {size_in: 2.5, ratio: 7, details: [beaded, beaked, plump]}
    bark: {type: smooth, color: green, twig: green}
    account:
      look_for: A squat, yellow-green tree of saguaro hillsides whose stiff twigs each end in a spine.
      description: This slow, long-lived paloverde needs no wash to survive. In severe drought it lets whole branches die to save the rest. It is the chief nurse tree of the saguaro, and the cactus is often seen rising through its crown.
      size: Generally 10 to 20 ft tall, rarely 26 ft, dividing close to the ground.
      leaves: Stalkless and forked at the base into two strands, each with 4 to 8 pairs of pinhead-sized leaflets. They appear briefly after rain.
      flowers: Pale yellow with one white upper petal, about ½ in wide, in April and May.
      fruit: A long-pointed pod 1½ to 3 in long, tightly pinched between the seeds.
      bark: Smooth and olive to yellowish green, gray only at the very base.
      twigs: Straight and tapering, with no thorns along their sides.
      habitat: Rocky foothills and gravelly upper fans below 4,000 ft.
    similar:
      Parkinsonia florida: Blue-green, with thorns at the joints, all-yellow flowers and flat pods.
      Castela emoryi: Has much thicker, gray-green thorn-twigs and lasting clumps of dry fruit.
  - id: 381
    latin: Parkinsonia texana
    name: Texas paloverde
    other_names: [Border paloverde, Retama china]
    synonyms: [Cercidium texanum, Cercidium macrum]
    states: TX
    frequency: common
    plant: {habit: [shrub, tree], form: open, height_ft: [4, 25], spread: 1.2, details: crooked}
    leaf: {type: [bipinnate, leafless, pinnate], length_in: [0.5, 1], outline: [oblong, obovate], ratio: 2, pinnae: [2, 4], leaflets: [2, 6], leaflet_in: 0.22, color: blue-green}
    flower: {size_in: 0.75, eye: red}
    fruit: {color: [brown, tan], size_in: 1.8, ratio: 5}
    bark: {type: smooth, color: green, twig: green}
    account:
      look_for: A crooked, green-barked, thorny shrub of South Texas with sparse tiny leaves and red-flecked yellow flowers.
      description: Its smooth green limbs stand out in the gray brush, especially when drought has stripped the leaves. Western plants are low and many-stemmed, while those near the mouth of the Rio Grande, called border paloverde, become small trees.
      size: Often 4 to 10 ft tall, with the tree form reaching 25 ft.
      leaves: Alternate and 1 in long or less, with one or two pairs of branches, each carrying 1 to 3 pairs of bluish leaflets.
      flowers: About ¾ in wide, with five crinkled petals, the upper one spotted red, in spring and after later rains.
      fruit: A flat, few-seeded brown pod 1 to 2½ in long.
      bark: Thin and olive to bright green.
      twigs: Strongly zigzag, with a short straight spine at each bend.
      habitat: Thorn scrub on caliche, clay and sandy loam.
    similar:
      Koeberlinia spinosa: A leafless mass of stout green thorns, with tiny pale flowers and black berries.
