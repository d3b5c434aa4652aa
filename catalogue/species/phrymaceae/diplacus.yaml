species:
  - id: 640
    latin: Diplacus aurantiacus
    name: Sticky monkeyflower
    other_names: [Bush monkeyflower, Orange bush monkeyflower]
    synonyms: [Mimulus aurantiacus, Diplacus glutinosus]
    states: CA OR
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [2, 5], spread: 1.1}
    leaf: {type: simple, arrangement: opposite, persistence: [evergreen, deciduous], length_in: [1, 3], outline: [lance, oblong, linear], ratio: 4.5, margin: [fine, entire], tip: [acute, round], base: wedge, stalk: 0, color: dark, underside: [hairy, pale], scent: faint, details: [rolled, glossy]}
    flower: {color: [orange, yellow], type: lipped, size_in: 1.6, cluster: axil, petals: 5}
    fruit: {type: capsule, color: [brown, tan], size_in: 0.8, ratio: 5, cluster: axil, parts: 2, posture: erect, details: [calyx, ribbed]}
    bark: {color: brown, twig: red-brown}
    account:
      look_for: Apricot-orange trumpets in pairs above narrow, dark leaves that cling to the fingers.
      description: A small, brittle shrub that brightens trail banks long after the spring flowers have gone. The white, two-lipped stigma in each bloom folds shut within seconds when a hummingbird touches it. Checkerspot caterpillars feed on the foliage.
      size: Usually 2 to 4 ft tall, sometimes 5 ft.
      leaves: Opposite, stalkless and gummy, 1 to 3 in long, with sunken veins and rolled edges. Many shrivel in late summer, leaving smaller tufts.
      flowers: About 1½ in long, flaring into five uneven lobes, from March to August. Close relatives in Southern California are red or pale yellow.
      fruit: A slim capsule about ¾ in long, sheathed in the dry, pleated flower base.
      bark: Thin and brown, splitting on the woody lower stems.
      twigs: Sticky and often reddish.
      habitat: Coastal scrub, chaparral, rocky slopes and open oak woods.
    similar:
      Eriodictyon californicum: Its sticky leaves are larger and alternate, with small lavender flowers.
      Salvia mellifera: Has square stems, strongly scented leaves and tiny pale flowers in tiers.
