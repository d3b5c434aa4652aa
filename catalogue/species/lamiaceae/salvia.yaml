shared:
  plant: {habit: shrub}
  leaf: {type: simple, arrangement: opposite, persistence: [evergreen, deciduous], scent: strong}
  flower: {type: lipped, posture: erect}
  fruit: {type: nutlets, color: [brown, tan], size_in: 0.1, cluster: head, details: calyx}
species:
  - id: 565
    latin: Salvia apiana
    name: White sage
    other_names: [California white sage, Sacred sage]
    states: CA
    frequency: common
    plant: {form: mound, height_ft: [2, 8], spread: 1.2}
    leaf: {persistence: evergreen, length_in: [1.5, 3.5], outline: [lance, oblong, elliptic], ratio: 2.9, margin: [fine, scalloped, entire], tip: [acute, round], base: wedge, veins: faint, stalk: 0.25, color: silver, underside: white-felt, details: clustered}
    flower: {color: [white, lavender], size_in: 0.7, cluster: panicle, details: long-stamens}
    fruit: {cluster: panicle}
    bark: {color: gray-brown, twig: white}
    account:
      look_for: Clumps of thick, chalk-white, pungent leaves beneath flower wands taller than a person.
      description: The palest shrub on southern California hillsides. Its flowers are held shut by a folded lip that heavy carpenter bees and bumblebees push open. The plant is sacred to the region's Native peoples, and wild stands suffer from illegal cutting.
      size: The leafy mound is 2 to 4 ft tall, with flower stalks rising to 8 ft.
      leaves: Opposite and crowded at the shoot ends, 1½ to 3½ in long, minutely scalloped and coated in flat white hairs.
      flowers: White or faintly lavender, about ¾ in long, with two far-reaching stamens, from April to July.
      fruit: Shiny, light brown nutlets that shake out of dry cups.
      bark: Gray-brown and rough on the low woody base.
      twigs: Stout and whitish, the flowering ones often flushed pink.
      habitat: Dry slopes in sage scrub and chaparral, east to the desert's edge, below about 5,000 ft.
    similar:
      Salvia leucophylla: Leaves are puckered, and the rosy flowers form stacked balls.
      Encelia farinosa: Has alternate leaves and yellow daisies.
  - id: 566
    latin: Salvia dorrii
    name: Desert purple sage
    other_names: [Purple sage, Dorr's sage, Desert sage, Gray ball sage]
    synonyms: [Salvia carnosa]
    states: AZ CA ID NV OR UT WA
    frequency: common
    plant: {form: mound, height_ft: [0.7, 3], spread: 1.5}
    leaf: {length_in: [0.3, 1.25], outline: [obovate, oblanceolate, round], ratio: 1.9, margin: entire, tip: [round, notched], base: wedge, veins: faint, stalk: 0.3, color: silver, underside: [white-felt, hairy], details: clustered}
    flower: {color: [blue, purple, pink], size_in: 0.5, cluster: head, details: long-stamens}
    bark: {color: gray, type: fibrous, twig: light-gray}
    account:
      look_for: A low silver bush with paired spoon-shaped leaves and stacked balls of blue flowers set in purple bracts.
      description: A true sage of the mint family, unlike the sagebrush that surrounds it. For most of the year the two blend together, but in late spring this one becomes a mound of two-toned color. Its scent is sharp and minty.
      size: From 8 in to 3 ft tall and usually broader.
      leaves: Opposite or bunched, ⅓ to 1¼ in long, untoothed, round-tipped and mealy with tiny hairs.
      flowers: Bright blue, sometimes purple or pink, and ½ in long, with protruding yellow-tipped stamens, from April to July.
      fruit: Smooth gray-brown nutlets in papery, fading heads.
      bark: Gray, peeling in narrow strips.
      twigs: Rigid and pale, the old flower stalks persisting as stiff points.
      habitat: Rocky slopes, talus and washes with sagebrush, juniper or Joshua trees.
    similar:
      Artemisia tridentata: Leaves are alternate and end in three teeth.
      Atriplex confertifolia: Has alternate, unscented leaves and sharp spines.
  - id: 567
    latin: Salvia leucophylla
    name: Purple sage
    other_names: [San Luis purple sage, Gray sage]
    states: CA
    frequency: common
    plant: {form: mound, height_ft: [2, 6], spread: 1.5, density: dense}
    leaf: {length_in: [0.8, 3], outline: [oblong, lance], ratio: 3, margin: [scalloped, fine], tip: round, base: flat, stalk: 0.12, color: gray-green, underside: white-felt}
    flower: {color: [lavender, pink, purple], size_in: 0.65, cluster: head, details: long-stamens}
    bark: {color: gray-brown, twig: white}
    account:
      look_for: A soft gray shrub with puckered, blunt leaves and rosy lavender flowers in tiers of tight balls.
      description: This sage turns entire hillsides pale from San Luis Obispo County to the Santa Monica Mountains. Its winter leaves are apple green, and are replaced by smaller, nearly white ones as the soil dries. Branches root where they touch the ground.
      size: Usually 2 to 5 ft tall, up to 6 ft, and widely spreading.
      leaves: Opposite, aromatic and about 1 to 3 in long, squared at the base, with small rounded teeth and a pebbled surface.
      flowers: About ⅔ in long, in 3 to 5 gray-bracted whorls on each stalk, from April to July.
      fruit: Mottled brown nutlets, sought by quail, in heads that dry dark gray.
      bark: Grayish brown and thinly shredding.
      twigs: Squarish and white with down.
      habitat: Dry, open coastal hills, often on shale or clay, below about 2,600 ft.
    similar:
      Salvia mellifera: Leaves are dark green above and taper at the base, and the flowers are paler.
      Salvia apiana: Has smoother, whiter leaves and very tall, branching flower stalks.
  - id: 568
    latin: Salvia mellifera
    name: Black sage
    other_names: [California black sage]
    states: CA
    frequency: common
    plant: {form: bushy, height_ft: [3, 7], spread: 1.3}
    leaf: {length_in: [1, 2.75], outline: [oblong, elliptic, oblanceolate], ratio: 3.6, margin: [scalloped, fine], tip: [round, acute], base: wedge, stalk: 0.1, color: dark, underside: [hairy, pale]}
    flower: {color: [white, lavender, blue], size_in: 0.45, cluster: head}
    bark: {color: gray-brown, twig: purple}
    account:
      look_for: Narrow, wrinkled, dark green leaves with a powerful scent, below stalks threaded through blackish old flower balls.
      description: The commonest sage of the California coast ranges, from the Bay Area southward. In summer drought its leaves curl and many fall, and the dry heads darken whole slopes. It returns from seed in abundance after fire.
      size: Generally 3 to 6 ft tall, sometimes 7 ft, and openly branched.
      leaves: Opposite, 1 to 2¾ in long and finely scalloped, pebbly above and paler with short hairs beneath.
      flowers: White to pale blue or lavender, nearly ½ in long, in compact, well-spaced whorls from March to July.
      fruit: Small brown nutlets in prickly heads that stand all winter.
      bark: Gray-brown and fibrous on older stems.
      twigs: Square, hairy and often purplish.
      habitat: Sunny slopes in coastal sage scrub and lower chaparral, below about 4,000 ft.
    similar:
      Salvia leucophylla: Foliage is whitish gray, and the flowers are rosy lavender.
      Diplacus aurantiacus: Has sticky leaves without a sage smell, and large orange flowers.
