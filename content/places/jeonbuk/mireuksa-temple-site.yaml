id: tour-127977
region: jeonbuk
lat: 36.01255
lng: 127.030815
address: 전북특별자치도 익산시 금마면 미륵사지로 362
importance: 3
category: history
placeType: historic-site
designation: historic-site
era: baekje
worldHeritageId: 1477
texts:
  ko:
    name: 미륵사지
    description: 이 너른 풀밭에 백제에서 가장 큰 절이 있었습니다. 무왕 부부 앞에 미륵삼존이 연못에서 나타났다는 전설처럼, 탑과 금당을 셋씩 나란히 세웠습니다. 지금은 한쪽이 무너진 서탑만 옛것으로 남아 있는데, 한국에서 가장 오래되고 큰 석탑입니다. 2009년 수리 중에 나온 금판에는 639년에 왕비가 사리를 모셨다는 기록이 새겨져 있었습니다. 새로 복원한 동탑과 견주어 본 뒤, 곁의 국립익산박물관에서 출토품을 만나 보시기 바랍니다.
  en:
    name: Mireuksa Temple Site
    description: This open field held the largest temple of the Baekje kingdom. Legend says three figures of the future Buddha rose from a pond before King Mu and his queen, so three pagodas and three halls were built side by side. Only the broken western pagoda survives, Korea's oldest and largest in stone. A gold plate found inside during repairs in 2009 records that the queen enshrined relics in 639. Compare it with the reconstructed eastern pagoda, then see the finds at Iksan National Museum next door.
  ja:
    name: 弥勒寺跡
    description: この広い草地には百済最大の寺がありました。武王夫妻の前に池から弥勒三尊が現れたという伝説のとおり、塔と金堂が三つずつ並んでいました。今に残るのは片側の崩れた西塔だけで、韓国最古にして最大の石塔です。2009年の修理中に内部から見つかった金の板には、639年に王妃が舎利を納めたと刻まれていました。復元された東塔と見比べてから、隣の国立益山博物館で出土品をご覧ください。
  zh-Hans:
    name: 弥勒寺址
    description: 这片开阔的草地上曾矗立着百济最大的寺院。传说弥勒三尊从池中现身于武王夫妇面前，于是寺内并排建起三塔三殿。如今只有残缺的西塔留存下来，它是韩国最古老、最大的石塔。2009年维修时，塔内发现一块金板，上面记载王后于639年奉安舍利。请把它与复原的东塔比较一番，再到旁边的国立益山博物馆看看出土文物。
  es:
    name: Sitio del Templo Mireuksa
    description: En este campo se alzó el mayor templo del reino de Baekje. Según la leyenda, tres figuras del Buda futuro surgieron de un estanque ante el rey Mu y su esposa, y por eso se alinearon tres pagodas y tres salones. Solo queda la pagoda oeste, incompleta, la de piedra más antigua y grande de Corea. Una lámina de oro hallada dentro al restaurarla en 2009 dice que la reina depositó reliquias en 639. Compárela con la pagoda este, reconstruida, y vea los hallazgos en el contiguo Museo Nacional de Iksan.
  pt:
    name: Sítio do Templo Mireuksa
    description: Neste campo ficava o maior templo do reino de Baekje. Diz a lenda que três figuras do Buda futuro surgiram de um lago diante do rei Mu e da rainha, e por isso se ergueram três pagodes e três salões lado a lado. Resta só o pagode oeste, incompleto, o maior e mais antigo de pedra da Coreia. Uma placa de ouro achada nele durante o restauro, em 2009, registra que a rainha depositou relíquias em 639. Compare-o com o pagode leste, reconstruído, e veja os achados no vizinho Museu Nacional de Iksan.
  vi:
    name: Di tích chùa Mireuksa
    description: Bãi cỏ rộng này từng là ngôi chùa lớn nhất vương quốc Baekje. Tương truyền Di Lặc tam tôn hiện lên từ ao trước mặt vua Mu và vương hậu, nên chùa có ba tháp và ba điện xếp cạnh nhau. Nay chỉ còn tháp phía tây không nguyên vẹn, là tháp đá cổ nhất và lớn nhất Hàn Quốc. Tấm vàng tìm thấy trong tháp khi tu bổ năm 2009 ghi rằng vương hậu an vị xá lợi vào năm 639. Hãy so với tháp phía đông được phục dựng, rồi xem hiện vật tại Bảo tàng Quốc gia Iksan kế bên.
  th:
    name: แหล่งโบราณคดีวัดมีรึกซา
    description: ทุ่งกว้างแห่งนี้เคยเป็นวัดใหญ่ที่สุดของอาณาจักรแพ็กเจ ตำนานเล่าว่าพระเมตไตรยสามองค์ปรากฏจากสระน้ำต่อหน้าพระเจ้ามูและพระมเหสี วัดจึงมีเจดีย์สามองค์และวิหารสามหลังเรียงกัน ปัจจุบันเหลือเพียงเจดีย์ตะวันตกที่พังไปบางส่วน ซึ่งเป็นเจดีย์หินเก่าแก่และใหญ่ที่สุดของเกาหลี แผ่นทองที่พบข้างในระหว่างบูรณะเมื่อ ค.ศ. 2009 จารึกว่าพระมเหสีบรรจุพระธาตุใน ค.ศ. 639 ลองเทียบกับเจดีย์ตะวันออกที่สร้างใหม่ แล้วไปชมโบราณวัตถุในพิพิธภัณฑสถานแห่งชาติอิกซานที่อยู่ติดกัน
  id:
    name: Situs Kuil Mireuksa
    description: Di lapangan ini pernah berdiri kuil terbesar Kerajaan Baekje. Menurut legenda, tiga sosok Buddha masa depan muncul dari kolam di hadapan Raja Mu dan permaisurinya, sehingga tiga pagoda dan tiga aula dibangun berjajar. Hanya pagoda barat yang tersisa sebagian, pagoda batu tertua dan terbesar di Korea. Lempeng emas yang ditemukan di dalamnya saat pemugaran pada 2009 mencatat bahwa permaisuri menyemayamkan relik pada 639. Bandingkan dengan pagoda timur hasil rekonstruksi, lalu lihat temuannya di Museum Nasional Iksan di sebelah.
