shared:
  leaf: {type: simple, arrangement: alternate, persistence: evergreen, base: wedge, stalk: 0.1}
  flower: {type: funnel, size_in: 0.5, cluster: panicle, petals: 5}
  fruit: {type: capsule, color: [brown, tan], size_in: 0.12, cluster: panicle, parts: 4}
species:
  - id: 152
    latin: Eriodictyon californicum
    name: California yerba santa
    other_names: [Yerba santa, Mountain balm]
    states: CA OR
    frequency: common
    plant: {habit: shrub, form: upright, height_ft: [2, 9], spread: 0.9, density: sparse}
    leaf: {length_in: [2, 6], outline: [lance, oblong], ratio: 4.5, margin: [toothed, entire, wavy], tip: acute, color: dark, underside: [white-felt, pale, hairy], scent: strong, details: [glossy, rolled]}
    flower: {color: [lavender, white, purple]}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Narrow, sticky leaves that look varnished, the older ones often blackened by sooty mold.
      description: A leggy, sweetly resinous shrub with its foliage bunched toward the top. It runs underground to form colonies, and its seeds lie in the soil until a fire or a bulldozer clears the ground.
      size: Erect stems stand 2 to 9 ft tall.
      leaves: Alternate, leathery and lance-shaped, 2 to 6 in long and usually toothed. The underside shows a fine net of veins over pale felt.
      flowers: Lavender to white trumpets ½ in long, on coiled branches at the stem tips from May to July.
      fruit: A four-parted capsule about ⅛ in long with minute dark seeds.
      bark: Gray-brown and shredding on the bare lower stems.
      twigs: Hairless, shiny and gummy.
      habitat: Road cuts, burns, chaparral and dry ridges in the Coast Ranges and Sierra foothills, north to southern Oregon.
    similar:
      Eriodictyon crassifolium: Leaves are gray and woolly on both sides, not sticky.
      Diplacus aurantiacus: Its sticky leaves are opposite, and its flowers are orange.
  - id: 153
    latin: Eriodictyon crassifolium
    name: Thickleaf yerba santa
    other_names: [Felt-leaf yerba santa]
    states: CA
    frequency: common
    rare: true
    plant: {habit: shrub, form: upright, height_ft: [3, 10], spread: 1}
    leaf: {length_in: [1, 6.5], outline: [elliptic, lance, ovate, oblong], ratio: 3, margin: [scalloped, toothed, entire], tip: [acute, round], color: gray-green, underside: [white-felt, hairy], scent: faint}
    flower: {color: [lavender, purple]}
    fruit: {details: hairy}
    bark: {color: gray-brown, twig: light-gray}
    account:
      look_for: Thick, scalloped gray leaves that feel like flannel, below curled clusters of lavender flowers.
      description: Patches of this open, suckering shrub show as pale smudges against darker Southern California chaparral. The amount of wool varies, and some plants are nearly green on the upper leaf surface. New shoots rise from the roots soon after a fire.
      size: Reaches 3 to 10 ft, becoming bare below with age.
      leaves: Alternate, 1 to 6½ in long and broadly lance-shaped, usually blunt-toothed, with strongly raised veins beneath.
      flowers: Downy funnels about ½ in long, open from April to June and busy with butterflies.
      fruit: A hairy capsule ⅛ in long, hidden among the dried sepals.
      bark: Dull brown, loosening in strips near the base.
      twigs: Wrapped in whitish wool and dry to the touch.
      habitat: Gravelly washes, mesas, roadsides and burned slopes in the Transverse and Peninsular ranges.
    similar:
      Eriodictyon californicum: Leaves are dark, shiny and sticky on top.
      Salvia apiana: Its whitish, pungent leaves are opposite and not woolly.
