shared:
  plant: {habit: shrub, thorns: always}
  leaf: {type: simple, arrangement: [alternate, whorled], persistence: deciduous, margin: entire, tip: round, base: wedge, veins: faint, stalk: 0.03, underside: green, details: [clustered, fleshy]}
  fruit: {type: berry, color: [red, orange], posture: hanging, details: calyx}
species:
  - id: 960
    latin: Lycium andersonii
    name: Anderson's wolfberry
    other_names: [Water jacket, Anderson thornbush, Anderson's desert-thorn]
    states: AZ CA NM NV UT
    frequency: common
    plant: {form: mound, height_ft: [2, 10], spread: 1.3, density: dense}
    leaf: {length_in: [0.12, 1.4], outline: [oblanceolate, linear], ratio: 4.5, color: green}
    flower: {color: [white, lavender, cream], type: tube, size_in: 0.45, petals: 5, cluster: axil}
    fruit: {size_in: 0.24, ratio: 1.25}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: A dense, pale, thorny mound with tiny, plump, club-shaped leaves and small orange-red berries.
      description: This wolfberry leafs out with the winter rains, flowers and fruits quickly, then stands bare through the hot months. Its succulent leaves are almost round in cross section. Quail roost in the thorny interior and take the fruit.
      size: Usually 2 to 5 ft tall, up to 10 ft along washes.
      leaves: Alternate or bunched, usually hairless and ⅛ to ⅔ in long, thickest toward the tip. One desert variety has leaves up to 1⅜ in long.
      flowers: Slim whitish tubes nearly ½ in long, with four or five tiny lavender lobes, from February to May.
      fruit: A juicy, egg-shaped, many-seeded berry about ¼ in long.
      bark: Silvery tan to dark brown, lightly fissured.
      twigs: Silvery, stiff and much branched, with needlelike thorn tips.
      habitat: Stony flats, slopes and washes in creosote bush and blackbrush scrub, below about 6,000 ft.
    similar:
      Lycium pallidum: Has much larger, flat, blue-green leaves and greenish trumpets.
      Lycium berlandieri: Leaves are thinner, the bark darker and the flowers short bells.
  - id: 961
    latin: Lycium berlandieri
    name: Berlandier's wolfberry
    other_names: [Cilindrillo, Silver desert-thorn]
    states: AZ NM OK TX
    frequency: occasional
    plant: {form: open, height_ft: [2, 8], spread: 1.2, density: sparse, thorns: sometimes}
    leaf: {length_in: [0.35, 1], outline: [linear, oblanceolate], ratio: 6, tip: [round, acute], color: green, details: clustered}
    flower: {color: [white, lavender, cream], type: bell, size_in: 0.28, petals: 5, cluster: axil, details: long-stamens, posture: erect}
    fruit: {size_in: 0.18, ratio: 1}
    bark: {color: dark-gray, twig: light-gray}
    account:
      look_for: A sparse, weakly thorny shrub with tufts of narrow leaves, stubby pale flowers and peppercorn-sized red berries.
      description: It usually grows up through mesquite or other brush, where birds have dropped its seeds. Leaves come and go with the rain, so it may be green in midwinter and bare in July.
      size: Mostly 2 to 5 ft tall, occasionally 8 ft, with a few long, crooked branches.
      leaves: In small bunches, ⅓ to 1 in long, flat and only slightly fleshy.
      flowers: Whitish or pale lavender bells about ¼ in long, with protruding stamens, after rain from February to October.
      fruit: A round, shiny berry under ¼ in wide on a slender stalk.
      bark: Dark gray to reddish brown on older stems.
      twigs: Thin, pale and somewhat flexible, with knobby spurs and occasional thorn tips.
      habitat: Gravelly hills, clay flats and thorn scrub, often on limestone.
    similar:
      Lycium andersonii: Denser, with plump leaves and narrow tubular flowers.
      Condaliopsis obtusifolia: Has stout, waxy gray thorns and blue-black fruit.
  - id: 962
    latin: Lycium carolinianum
    name: Carolina wolfberry
    other_names: [Christmasberry, Carolina desert-thorn]
    states: AL FL GA LA MS SC TX
    frequency: occasional
    plant: {form: arching, height_ft: [1, 10], spread: 1.2, density: sparse, thorns: sometimes}
    leaf: {persistence: [evergreen, deciduous], length_in: [0.4, 1.2], outline: [oblanceolate, linear], ratio: 6, color: light}
    flower: {color: [lavender, purple, blue, white], type: star, size_in: 0.45, petals: 4, cluster: axil}
    fruit: {color: red, size_in: 0.45, ratio: 1.25}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: A sprawling salt marsh shrub with narrow succulent leaves, lavender flowers and bright red winter berries.
      description: The fruit ripens around Christmas, when little else on the shore has color. On the Texas coast, where the plant is often only knee-high, it is a key food for whooping cranes newly arrived from Canada.
      size: From 1 to 6 ft tall, reaching 10 ft in Florida.
      leaves: Alternate or bunched, about ½ to 1 in long, thick, hairless and widest near the blunt tip.
      flowers: Nearly ½ in wide, usually with four spreading lobes around a pale, streaked throat, mostly in fall.
      fruit: A glossy, egg-shaped berry almost ½ in long.
      bark: Gray to tan and slightly rough.
      twigs: Long and curving, with short side shoots that may end in thorns.
      habitat: Salt flats, shell ridges, brackish ditches and mangrove edges.
    similar:
      Lycium berlandieri: Grows on dry ground, with thinner leaves and much smaller berries.
      Suriana maritima: Has downy leaves crowded at the twig tips, yellow flowers and dry fruit.
  - id: 963
    latin: Lycium pallidum
    name: Pale wolfberry
    other_names: [Pale desert-thorn, Rabbit thorn]
    states: AZ CA CO NM NV OK TX UT
    frequency: common
    plant: {form: thicket, height_ft: [3, 8], spread: 1.3}
    leaf: {length_in: [0.5, 2], outline: [oblanceolate, elliptic, obovate], ratio: 3.3, tip: [round, acute], color: blue-green, underside: pale, details: clustered}
    flower: {color: [yellow-green, cream, green, white, lavender], type: funnel, size_in: 0.8, petals: 5, cluster: axil, posture: hanging, details: long-stamens}
    fruit: {size_in: 0.38, ratio: 1.05, details: [calyx, bloom], color: [red, orange, purple, green]}
    bark: {color: red-brown, twig: tan}
    account:
      look_for: Tufts of waxy, pale blue-green leaves on dark, thorny branches, with hanging greenish trumpets.
      description: The largest-leaved of the desert wolfberries suckers into thickets that can be picked out by color alone. In the Four Corners region it grows so regularly on ancient pueblo sites that archaeologists take it as a clue.
      size: Usually 3 to 6 ft tall, sometimes 8 ft.
      leaves: Bunched on spurs, ½ to 2 in long, flat, smooth and slightly leathery. They open very early and may fall by midsummer.
      flowers: Creamy green or whitish, often purple-veined, and about ¾ in long, from March to June.
      fruit: A round red berry about ⅜ in wide with a waxy film; Mojave plants have harder, greenish purple fruit.
      bark: Dark reddish brown and rather glossy.
      twigs: Crooked and yellowish at first, with sharp thorns standing straight out.
      habitat: Plains, canyon bottoms and rocky slopes from desert to juniper woodland.
    similar:
      Lycium andersonii: Has tiny, plump green leaves and narrow whitish flowers.
      Sarcobatus vermiculatus: Leaves are wormlike, and the fruit is dry and winged.
