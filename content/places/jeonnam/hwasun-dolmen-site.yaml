id: tour-127190
region: jeonnam
lat: 34.986957
lng: 126.917856
address: 전남 화순군 도곡면 효산리 64
importance: 2
category: history
placeType: tomb
designation: historic-site
era: prehistoric
worldHeritageId: 977
texts:
  ko:
    name: 화순 고인돌 유적
    description: 효산리와 대신리를 잇는 고갯길 양쪽에 청동기 시대의 고인돌 596기가 흩어져 있습니다. 오래도록 숲에 가려져 있어 주변 풍경까지 잘 남았고, 2000년 고창, 강화의 유적과 함께 세계유산이 되었습니다. 이곳에서는 무덤을 만든 과정을 읽을 수 있습니다. 비탈 위 암벽에 덮개돌을 떼어 낸 자국이 있고, 그 바로 아래에 완성된 무덤들이 놓여 있습니다. 가장 큰 핑매바위는 길이 7미터, 높이 4미터에 무게가 약 200톤이니, 곁에 서서 몇 사람이 필요했을지 헤아려 보시기 바랍니다.
  en:
    name: Hwasun Dolmen Site
    description: 'Along the pass between the villages of Hyosan-ri and Daesin-ri lie 596 Bronze Age dolmens. Long hidden by woods, they kept their natural setting and joined the World Heritage List with Gochang and Ganghwa in 2000. Here you can read how they were made: outcrops on the slopes show where capstones were split away, and finished tombs stand just below. The largest, Pingmae Rock, is seven metres long, four high and weighs around two hundred tonnes. Imagine the workforce it needed.'
  ja:
    name: 和順支石墓遺跡
    description: 孝山里と大薪里を結ぶ峠道の両側に、青銅器時代の支石墓596基が点在しています。長く森に隠れていたため周囲の風景までよく残り、2000年に高敞、江華の遺跡とともに世界遺産になりました。ここでは墓づくりの工程を読み取れます。斜面の岩壁には上石をはがした跡があり、そのすぐ下に完成した墓が並びます。最大のピンメ岩は長さ7メートル、高さ4メートル、重さ約200トンです。そばに立ち、どれほどの人手が要ったか想像してみてください。
  zh-Hans:
    name: 和顺支石墓遗址
    description: 连接孝山里与大薪里的山路两侧，散布着596座青铜时代的支石墓。它们长期隐没在树林里，连周围的景观也保存完好，2000年与高敞、江华的遗址一同列入世界遗产。在这里可以读出造墓的过程：山坡的岩壁上留着开采盖石的痕迹，建成的坟墓就在正下方。最大的一座长七米、高四米，重约两百吨。不妨站到它身旁，想一想当年要动用多少人力。
  es:
    name: Dólmenes de Hwasun
    description: 'A lo largo del paso entre las aldeas de Hyosan-ri y Daesin-ri hay 596 dólmenes de la Edad del Bronce. Ocultos mucho tiempo por el bosque, conservaron su entorno y en 2000 fueron declarados Patrimonio Mundial con los de Gochang y Ganghwa. Aquí se lee cómo se hacían: los peñascos de la ladera muestran dónde se desgajaron las cubiertas, y justo debajo están las tumbas terminadas. La mayor, la roca Pingmae, mide siete metros de largo y cuatro de alto y pesa unas doscientas toneladas. Imagine cuántos brazos exigió.'
  pt:
    name: Dólmens de Hwasun
    description: 'Ao longo da passagem entre as aldeias de Hyosan-ri e Daesin-ri há 596 dólmens da Idade do Bronze. Escondidos por muito tempo na mata, conservaram seu entorno e em 2000 viraram Patrimônio Mundial com os de Gochang e Ganghwa. Aqui se lê como eram feitos: os rochedos da encosta mostram de onde as coberturas foram arrancadas, e logo abaixo estão os túmulos prontos. O maior, a rocha Pingmae, tem sete metros de comprimento, quatro de altura e cerca de duzentas toneladas. Imagine quantos braços ele exigiu.'
  vi:
    name: Di tích mộ đá Hwasun
    description: 'Dọc con đèo nối hai làng Hyosan-ri và Daesin-ri có 596 ngôi mộ đá thời đồ đồng. Ẩn lâu trong rừng, chúng giữ nguyên cả cảnh quan xung quanh và trở thành Di sản Thế giới cùng Gochang và Ganghwa năm 2000. Tại đây bạn đọc được cách người xưa làm mộ: vách đá trên sườn núi còn dấu tách đá nắp, ngay bên dưới là những ngôi mộ đã hoàn thành. Lớn nhất là tảng Pingmae, dài bảy mét, cao bốn mét, nặng khoảng hai trăm tấn. Hãy thử hình dung cần bao nhiêu sức người.'
  th:
    name: แหล่งสุสานหินฮวาซุน
    description: สองข้างทางข้ามเขาระหว่างหมู่บ้านฮโยซันรีกับแทชินรีมีสุสานหินยุคสำริด 596 แห่ง การซ่อนอยู่ในป่ามานานทำให้ภูมิทัศน์โดยรอบยังคงเดิม และได้เป็นมรดกโลกร่วมกับโคชังและคังฮวาใน ค.ศ. 2000 ที่นี่มองเห็นขั้นตอนการสร้างได้ชัด ผาบนลาดเขามีรอยสกัดหินฝา และถัดลงมาคือสุสานที่สร้างเสร็จแล้ว ก้อนใหญ่ที่สุดคือหินพิงแม ยาวเจ็ดเมตร สูงสี่เมตร หนักราวสองร้อยตัน ลองนึกดูว่าต้องใช้แรงคนมากเพียงใด
  id:
    name: Situs Dolmen Hwasun
    description: 'Di sepanjang celah bukit antara Desa Hyosan-ri dan Daesin-ri tersebar 596 dolmen Zaman Perunggu. Karena lama tersembunyi hutan, lingkungannya tetap asli, dan pada 2000 situs ini menjadi Warisan Dunia bersama Gochang dan Ganghwa. Cara pembuatannya terbaca di sini: singkapan batu di lereng menunjukkan bekas pembelahan batu penutup, dan makam yang sudah jadi berada tepat di bawahnya. Yang terbesar, Batu Pingmae, panjangnya tujuh meter, tingginya empat meter, dan beratnya sekitar dua ratus ton. Bayangkan tenaga yang diperlukan.'
