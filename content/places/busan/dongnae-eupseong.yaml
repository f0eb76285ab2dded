id: tour-2654613
region: busan
lat: 35.209522
lng: 129.089586
address: 부산광역시 동래구 동래역사관길 18
importance: 2
category: history
placeType: fortress
designation: provincial-heritage
era: joseon
texts:
  ko:
    name: 동래읍성
    description: 부산이 큰 항구가 되기 전, 이 고장의 중심은 동래였습니다. 1592년 임진왜란이 시작되자 일본군은 싸우지 않으려면 길을 빌려 달라고 요구했습니다. 동래부사 송상현은 싸워 죽기는 쉬워도 길을 빌려주기는 어렵다고 답했고, 성이 함락되던 날 수많은 주민과 함께 숨졌습니다. 지금 언덕을 따라 이어지는 성벽은 1731년에 더 크게 쌓은 것을 복원한 것입니다. 북문으로 오르며 아래쪽의 검은 옛 돌과 그 위의 밝은 새 돌을 견주어 보십시오.
  en:
    name: Dongnae Town Fortress
    description: Before Busan grew into a great port, Dongnae was the seat of the district. When Japan invaded in 1592, its army demanded either battle or free passage. The magistrate Song Sang-hyeon answered that dying in battle was easy but granting passage was hard, and he was killed with many townspeople when the fortress fell. The walls along these hills are a restoration of the larger circuit built in 1731. On the climb to the north gate, compare the dark original stones with the pale new ones above.
  ja:
    name: 東莱邑城
    description: 釜山が大きな港になる前、この地方の中心は東莱でした。1592年に文禄の役が始まると、日本軍は、戦わないのなら道を貸せと迫りました。府使の宋象賢は「戦って死ぬのはたやすいが、道を貸すのは難しい」と答え、落城の日に多くの住民とともに命を落としました。丘に沿って続く今の城壁は、1731年に規模を広げて築いたものの復元です。北門へ登りながら、下の黒ずんだ古い石と、その上の明るい新しい石を見比べてください。
  zh-Hans:
    name: 东莱邑城
    description: 在釜山成为大港之前，这一带的中心是东莱。1592年壬辰倭乱爆发，日军提出“战则战矣，不战则假道”。东莱府使宋象贤答以“战死易，假道难”，城破之日，他与众多百姓一同遇难。如今沿山丘延伸的城墙，是按1731年扩建后的城郭修复的。登往北门的途中，不妨比较一下底部发黑的旧石和上面颜色浅淡的新石。
  es:
    name: Fortaleza de Dongnae
    description: Antes de que Busan fuera un gran puerto, Dongnae era la cabecera de la comarca. Cuando Japón invadió en 1592, su ejército exigió batalla o paso libre. El magistrado Song Sang-hyeon respondió que morir luchando era fácil y ceder el paso, difícil, y pereció con muchos vecinos al caer la plaza. Las murallas de estas colinas son una restauración del recinto, más amplio, levantado en 1731. Al subir a la puerta norte, compare las oscuras piedras originales con las nuevas y claras de encima.
  pt:
    name: Fortaleza de Dongnae
    description: Antes de Busan virar um grande porto, Dongnae era a sede da região. Quando o Japão invadiu, em 1592, seu exército exigiu batalha ou passagem livre. O magistrado Song Sang-hyeon respondeu que morrer lutando era fácil, mas ceder passagem era difícil, e morreu com muitos moradores na queda da fortaleza. As muralhas destas colinas são uma restauração do perímetro maior, erguido em 1731. Na subida ao portão norte, compare as pedras originais, escuras, com as novas e claras por cima.
  vi:
    name: Thành Dongnae
    description: Trước khi Busan thành cảng lớn, Dongnae là thủ phủ của vùng này. Khi xâm lược năm 1592, quân Nhật yêu cầu hoặc giao chiến, hoặc cho mượn đường. Quan phủ Song Sang-hyeon đáp rằng chết trận thì dễ, cho mượn đường mới khó, rồi hy sinh cùng rất nhiều dân chúng khi thành thất thủ. Tường thành chạy dọc các ngọn đồi ngày nay được phục dựng theo vòng thành rộng hơn xây năm 1731. Trên đường lên cổng bắc, hãy so sánh lớp đá cũ sẫm màu với lớp đá mới sáng hơn ở trên.
  th:
    name: กำแพงเมืองทงแน
    description: ก่อนปูซานจะเติบโตเป็นเมืองท่าใหญ่ ทงแนคือศูนย์กลางของถิ่นนี้ เมื่อญี่ปุ่นบุกใน ค.ศ. 1592 กองทัพยื่นคำขาดให้เลือกรบหรือเปิดทาง เจ้าเมืองซงซังฮยอนตอบว่า สู้จนตายนั้นง่าย แต่เปิดทางให้นั้นยาก และเสียชีวิตพร้อมชาวเมืองจำนวนมากในวันที่เมืองแตก กำแพงตามแนวเนินในปัจจุบันบูรณะจากแนวที่สร้างขยายเมื่อ ค.ศ. 1731 ระหว่างเดินขึ้นประตูเหนือ ลองเทียบหินเดิมสีคล้ำกับหินใหม่สีอ่อนที่ก่อทับด้านบน
  id:
    name: Benteng Kota Dongnae
    description: Sebelum Busan tumbuh menjadi pelabuhan besar, Dongnae adalah pusat wilayah ini. Saat menyerbu pada 1592, tentara Jepang menuntut pertempuran atau izin lewat. Bupati Song Sang-hyeon menjawab bahwa gugur bertempur itu mudah, tetapi memberi jalan itu sulit, dan ia tewas bersama banyak warga ketika benteng jatuh. Tembok di sepanjang bukit ini adalah pemugaran benteng lebih luas yang dibangun pada 1731. Saat mendaki ke gerbang utara, bandingkan batu asli yang gelap dengan batu baru yang pucat di atasnya.
