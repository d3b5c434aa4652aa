shared:
  plant: {habit: tree}
  leaf: {type: [two-ranked, flat], arrangement: alternate, persistence: deciduous, tip: acute, color: light, underside: green, autumn: red-brown, scent: faint}
  fruit: {type: globe-cone, color: [brown, green], ratio: 1.05, parts: 10, scales: thick}
  bark: {type: fibrous, color: gray-brown, inner: red-brown, twig: red-brown}
species:
  - id: 236
    latin: Taxodium ascendens
    name: Pondcypress
    other_names: [Pond cypress, Pond baldcypress]
    synonyms: [Taxodium distichum var. imbricarium, Taxodium distichum var. nutans]
    states: AL FL GA LA MS NC SC VA
    frequency: common
    plant: {form: columnar, height_ft: [15, 90], spread: 0.3, bare_trunk: 0.4, density: sparse, details: buttressed}
    leaf: {type: awl, length_in: [0.12, 0.4]}
    fruit: {size_in: 0.9}
    bark: {color: gray, relief: coarse, details: fluted}
    account:
      look_for: A swollen-based wetland tree whose tiny, awl-like leaves are pressed against stringlike shoots that point upward.
      description: This smaller relative of baldcypress lives in still, acid, infertile water. It fills much of the Okefenokee Swamp and forms the cypress domes of Florida, tallest in the middle. On the thin marl of the Everglades, century-old dwarfs stand hardly higher than a person can reach. In South Florida its limbs often bristle with air plants and orchids.
      size: Usually 40 to 70 ft tall, sometimes 90 ft, and 15 ft or less where stunted.
      leaves: Soft, awl-like and ⅛ to ⅜ in long, spiraling around the shoot. They turn rusty and drop in late fall. Sprouts may have feathery foliage.
      flowers: Purplish pollen cones hang in tassels from the bare crown in winter and early spring.
      fruit: Resinous, round cones about 1 in wide that crumble when ripe.
      bark: Thick, gray and deeply furrowed, resisting fire. The ridges of the flared base are rounded.
      twigs: Leafy shoots stand in rows along the branch. Root knees are few, low and blunt.
      habitat: Flatwoods ponds, Carolina bays, wet savannas and lake margins on the Coastal Plain.
    similar:
      Taxodium distichum: Longer needles spread in two rows like a feather, and it favors river swamps.
  - id: 237
    latin: Taxodium distichum
    name: Baldcypress
    other_names: [Bald cypress, Swamp cypress, Southern cypress]
    states: AL AR DE FL GA IL IN KY LA MD MO MS NC OK SC TN TX VA
    frequency: common
    plant: {form: pyramidal, height_ft: [60, 130], spread: 0.45, bare_trunk: 0.3, details: buttressed}
    leaf: {arrangement: [alternate, opposite], length_in: [0.4, 0.75], ratio: 12}
    fruit: {color: [brown, green, purple], size_in: 1.1}
    bark: {details: fluted}
    account:
      look_for: Soft, feathery sprays on a tree with a flared, fluted base, often ringed by woody knees poking from the water.
      description: The great tree of southern swamps is a conifer that goes bald each winter. It is narrowly conical in youth, becoming flat-topped and hung with Spanish moss in age. Trees on North Carolina's Black River are more than 2,600 years old, the oldest in the East. It also thrives on dry land and is planted far north of its range.
      size: Commonly 60 to 100 ft tall, reaching 130 ft, with a trunk 3 to 6 ft thick above the swelling.
      leaves: Flat, light green needles about ½ to ¾ in long, alternating in two rows. They turn coppery in fall and drop with the shoot that bears them.
      flowers: Tiny pollen cones line drooping tassels 4 to 5 in long, which shed in early spring before the needles appear.
      fruit: Wrinkled green or purplish balls about 1 in across, browning and breaking into angular seeds in late fall.
      bark: Gray to reddish brown, rather thin, peeling in stringy strips.
      twigs: Slender and red-brown, with small round buds.
      habitat: River swamps, bayous, oxbow lakes and the banks of Texas Hill Country streams.
    similar:
      Taxodium ascendens: Tiny, awl-like leaves lie close against upright, cordlike shoots.
      Taxodium mucronatum: Nearly evergreen and usually without knees, along the lower Rio Grande.
  - id: 238
    latin: Taxodium mucronatum
    name: Montezuma baldcypress
    other_names: [Montezuma cypress, Ahuehuete, Sabino]
    synonyms: [Taxodium distichum var. mexicanum, Taxodium huegelii]
    states: TX
    frequency: scarce
    rare: true
    plant: {form: spreading, height_ft: [40, 80], spread: 0.9, details: [massive, drooping]}
    leaf: {arrangement: [alternate, opposite], persistence: [evergreen, deciduous], length_in: [0.25, 0.6], ratio: 11, autumn: null, details: drooping}
    fruit: {size_in: 0.8, ratio: 1.15}
    bark: {color: brown, details: fluted}
    account:
      look_for: A broad riverside tree with weeping, feathery foliage that stays green through most winters.
      description: The national tree of Mexico reaches Texas along the lower Rio Grande, where only scattered trees and a few small stands remain. Dams have ended the floods that its seedlings need. The famous Tule Tree of Oaxaca, with the stoutest trunk known, belongs to this species.
      size: In Texas about 40 to 80 ft tall, with a trunk 3 to 6 ft thick.
      leaves: Pale green, flat needles around ½ in long, in two rows. Old sprays fall as the new ones unfold, or earlier after a freeze.
      flowers: Pollen cones are strung on slender tassels 6 to 12 in long in late winter.
      fruit: Slightly oval cones up to 1 in long, waxy green ripening brown.
      bark: Light reddish brown, shredding along shallow ridges.
      twigs: Long and hanging. The roots clasp the bank and seldom send up knees.
      habitat: Riverbanks and the edges of old channels (resacas) at the southern tip of Texas.
    similar:
      Taxodium distichum: Bare in winter, with a narrower crown, shorter tassels and often knees.
