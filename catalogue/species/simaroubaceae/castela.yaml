species:
  - id: 955
    latin: Castela emoryi
    name: Emory's crucifixion thorn
    other_names: [Crucifixion thorn, Corona de Cristo, Holacantha]
    synonyms: [Holacantha emoryi]
    states: AZ CA
    frequency: scarce
    plant: {habit: [shrub, tree], form: open, height_ft: [4, 13], spread: 1.2, thorns: always, details: crooked}
    leaf: {type: leafless, color: gray-green}
    flower: {color: [yellow-green, cream, pink]}
    fruit: {type: follicles, also: fleshy, color: [red-brown, black, red], size_in: 0.27, cluster: head, parts: 6}
    bark: {type: furrowed, color: gray-brown, twig: green, relief: fine}
    account:
      look_for: A leafless snarl of pencil-thick, gray-green thorns carrying dark clumps of old fruit.
      description: The stoutest of the desert's crucifixion thorns grows in small, widely separated stands in the hottest lowlands. Its fruit stays on for five years or more, and from a distance the blackened clusters look like mistletoe.
      size: Usually 4 to 10 ft tall, sometimes 13 ft, with a short, twisted trunk.
      leaves: Present only on seedlings; older plants make tiny scales that soon drop.
      flowers: Greenish yellow or pink-tinged and about ⅓ in wide, with seven or eight petals, in tight clusters from April to July.
      fruit: A starlike ring of about six dry, flattened segments, each ¼ in long, aging from red to nearly black.
      bark: Gray-brown and shallowly ridged on the trunk.
      twigs: Utterly rigid, sharp-pointed and finely downy when young.
      habitat: Silty flats, dry lake margins and washes of the Sonoran and southern Mojave deserts.
    similar:
      Koeberlinia spinosa: Has thinner, darker green thorns and small berries that soon fall.
      Canotia holacantha: Grows on higher slopes, with slender, upswept twigs and pointed capsules.
      Psorothamnus spinosus: Its fine, smoky gray twigs are gland-dotted and bear indigo pea flowers.
  - id: 956
    latin: Castela erecta
    name: Goatbush
    other_names: [Amargosa, Allthorn goatbush]
    synonyms: [Castela texana]
    states: TX
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [3, 10], spread: 1.2, density: dense, thorns: always}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [0.25, 1], outline: [oblong, linear, lance], ratio: 3.3, margin: entire, tip: [round, acute], base: wedge, veins: faint, stalk: 0.03, color: dark, underside: white-felt, details: [rolled, glossy, clustered]}
    flower: {color: [red, pink, orange], type: cup, size_in: 0.17, cluster: axil, petals: 4}
    fruit: {type: berry, color: red, size_in: 0.3, cluster: axil, count: 3, details: lopsided}
    bark: {color: gray, twig: light-gray}
    account:
      look_for: Tiny, shiny leaves with silver undersides on pale, spine-tipped twigs, with flattened bright red fruit.
      description: A compact, fiercely armed shrub of the South Texas brush country. Livestock leave it alone, so it increases on hard-grazed range, and small birds nest safely within. Turning over a leaf separates it from the many other thornbushes around it.
      size: Ordinarily 3 to 6 ft tall, up to 10 ft.
      leaves: Alternate or bunched, stiff and ¼ to 1 in long, with the edges rolled under.
      flowers: Salmon pink to red, four-petaled and under ¼ in long, scattered along the twigs from March to May.
      fruit: Glossy and about ⅓ in long, one to four from each flower, in summer.
      bark: Light gray and smooth on the rigid main stems.
      twigs: Grayish white and rigid, with side thorns as well as sharp ends.
      habitat: Gravelly hills, clay bluffs and mesquite scrub, north to the edge of the Edwards Plateau.
    similar:
      Condalia hookeri: Has lime-green, spoon-shaped leaves that are green beneath, and black fruit.
      Lycium berlandieri: Its soft leaves are the same color on both sides, and its berries are round.
