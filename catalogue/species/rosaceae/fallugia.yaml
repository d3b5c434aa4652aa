species:
  - id: 792
    latin: Fallugia paradoxa
    name: Apache plume
    other_names: [Ponil]
    states: AZ CA CO NM NV OK TX UT
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [2, 8], spread: 1.2}
    leaf: {type: [pinnate-lobed, tip-lobed], arrangement: alternate, persistence: [evergreen, deciduous], length_in: [0.3, 1], outline: [wedge, obovate], ratio: 1.5, margin: entire, base: wedge, veins: faint, stalk: 0.1, lobes: [3, 7], lobe_tip: round, sinus: 0.8, color: green, underside: [rusty, hairy, white-felt], details: [clustered, rolled]}
    flower: {color: white, type: open, size_in: 1.25, petals: 5, eye: yellow, posture: erect}
    fruit: {type: plume, color: [pink, white, tan, purple], size_in: 1.5, cluster: head, count: 24, posture: erect, details: [hairy, stalked]}
    bark: {type: shaggy, color: gray-brown, twig: white, relief: fine}
    account:
      look_for: White, rose-like flowers and feathery pink puffs together on a tangle of slim whitish twigs.
      description: A shrub of southwestern arroyos that spreads by suckers and binds loose gravel against flash floods. It blooms again after each good rain, so flowers and seed heads are often present at once. Low sun turns a fruiting bush into a pink haze.
      size: Commonly 2 to 6 ft tall, up to 8 ft, in broad clumps.
      leaves: Bunched, ⅓ to 1 in long and cut into 3 to 7 narrow, blunt fingers with rusty or whitish wool beneath. Many stay on through mild winters.
      flowers: Five-petaled and 1 to 1½ in wide, held on long, nearly bare stalks from April to October.
      fruit: A round head of dozens of tiny seeds, each with a silky tail 1 to 2 in long that fades from pink or purplish to buff.
      bark: Grayish brown, flaking in thin shreds.
      twigs: Straight, very slender and chalky white.
      habitat: Dry washes, cinder fields, roadsides and rocky slopes, from about 3,500 to 8,500 ft.
    similar:
      Purshia stansburyana: Taller, with sticky, gland-dotted leaves and only about five plumes to a flower.
      Purshia tridentata: Leaves have three short teeth, and the fruit has no plume.
