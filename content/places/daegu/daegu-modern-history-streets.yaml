id: tour-2042995
region: daegu
lat: 35.867781
lng: 128.586758
address: 대구광역시 중구 국채보상로102길 66
importance: 3
category: history
placeType: street
era: colonial-period
petPolicy: partial
texts:
  ko:
    name: 대구 근대골목
    description: 대구는 한국전쟁 때 점령을 면해, 백 년 전의 골목이 도심에 그대로 남았습니다. 미국 선교사들의 벽돌집이 선 청라언덕에서 걷기 시작하십시오. 내려가는 아흔 개의 계단은 1919년 학생들이 일본 경찰의 눈을 피해 독립 만세 운동에 나가던 길입니다. 길 건너에는 1902년에 지은 쌍탑의 계산성당이 있고, 그 곁에 저항 시인 이상화와 국채보상운동을 이끈 서상돈의 옛집이 이웃합니다. 한약 냄새가 나기 시작하면 오랜 약재 시장인 약령시에 닿은 것입니다.
  en:
    name: Daegu Modern History Streets
    description: Daegu escaped occupation in the Korean War, so century-old lanes survive in its centre. Begin on Cheongna Hill, among the brick houses of American missionaries. The ninety steps leading down mark the route students took in 1919, avoiding Japanese police on their way to an independence rally. Across the road stands twin-spired Gyesan Cathedral, built in 1902, near the homes of the resistance poet Yi Sang-hwa and of Seo Sang-don, who led a campaign to repay the national debt. When you smell medicinal herbs, you have reached the old Yangnyeongsi market.
  ja:
    name: 大邱近代路地
    description: 大邱は朝鮮戦争で占領を免れたため、百年前の路地が都心に残りました。アメリカ人宣教師のれんがの家が立つ青蘿の丘から歩き始めましょう。下りの90段の階段は、1919年に学生たちが日本の警察の目を避けて独立運動へ向かった道です。通りの向かいには1902年に建てられた双塔の桂山聖堂があり、そばに抵抗詩人の李相和と、国債報償運動を率いた徐相敦の旧宅が並びます。漢方薬の香りがしてきたら、歴史ある薬材市場の薬令市です。
  zh-Hans:
    name: 大邱近代胡同
    description: 朝鲜战争期间大邱未被占领，百年前的街巷因此留在了市中心。不妨从青萝坡出发，那里有美国传教士住过的砖房。下坡的九十级台阶，是1919年学生们避开日本警察、赶去参加独立示威的路线。马路对面是1902年建成的双塔桂山圣堂，旁边有抵抗诗人李相和与国债报偿运动发起人徐相敦的故居。等闻到草药的气味，就到了历史悠久的药材市场药令市。
  es:
    name: Callejones históricos de Daegu
    description: Daegu se libró de la ocupación en la guerra de Corea, y en su centro perviven callejones centenarios. Empiece en la colina Cheongna, entre casas de ladrillo de misioneros estadounidenses. Los noventa escalones de bajada marcan la ruta que siguieron los estudiantes en 1919, esquivando a la policía japonesa, hacia una marcha independentista. Enfrente se alza la catedral de Gyesan, de 1902 y dos agujas, cerca de las casas del poeta resistente Yi Sang-hwa y de Seo Sang-don, impulsor de la campaña para saldar la deuda nacional. Cuando huela a hierbas medicinales, habrá llegado al viejo mercado Yangnyeongsi.
  pt:
    name: Vielas Históricas de Daegu
    description: Daegu escapou da ocupação na Guerra da Coreia, e vielas centenárias sobrevivem no centro. Comece na colina Cheongna, entre casas de tijolo de missionários americanos. Os noventa degraus da descida marcam o caminho que estudantes fizeram em 1919, evitando a polícia japonesa, rumo a um ato pela independência. Em frente fica a Catedral de Gyesan, de 1902, com duas torres, perto das casas do poeta da resistência Yi Sang-hwa e de Seo Sang-don, líder da campanha para quitar a dívida nacional. Quando sentir cheiro de ervas medicinais, você chegou ao antigo mercado Yangnyeongsi.
  vi:
    name: Phố cổ cận đại Daegu
    description: Daegu không bị chiếm đóng trong Chiến tranh Triều Tiên, nên những con ngõ trăm tuổi vẫn còn giữa trung tâm. Hãy bắt đầu từ đồi Cheongna với nhà gạch của các nhà truyền giáo Mỹ. Chín mươi bậc thang đi xuống là lối học sinh tránh cảnh sát Nhật để đến cuộc biểu tình đòi độc lập năm 1919. Bên kia đường là nhà thờ Gyesan hai tháp xây năm 1902, gần nhà của thi sĩ phản kháng Yi Sang-hwa và Seo Sang-don, người khởi xướng phong trào trả nợ nước. Khi ngửi thấy mùi thảo dược, bạn đã tới chợ thuốc cổ Yangnyeongsi.
  th:
    name: ตรอกประวัติศาสตร์ยุคใหม่แทกู
    description: แทกูไม่ถูกยึดครองในสงครามเกาหลี ตรอกอายุร้อยปีจึงยังอยู่กลางเมือง เริ่มเดินที่เนินชองนา ท่ามกลางบ้านอิฐของมิชชันนารีอเมริกัน บันไดเก้าสิบขั้นทางลงคือเส้นทางที่นักเรียนใช้หลบตำรวจญี่ปุ่นไปชุมนุมเรียกร้องเอกราชใน ค.ศ. 1919 ฝั่งตรงข้ามคืออาสนวิหารคเยซานยอดแหลมคู่ สร้างใน ค.ศ. 1902 ใกล้บ้านของอีซังฮวา กวีผู้ต่อต้าน และซอซังดน ผู้นำการไถ่หนี้ชาติ เมื่อได้กลิ่นสมุนไพร แสดงว่าถึงตลาดยาเก่าแก่ยังนยองชีแล้ว
  id:
    name: Gang Sejarah Modern Daegu
    description: Daegu luput dari pendudukan dalam Perang Korea, sehingga gang berusia seabad bertahan di pusat kotanya. Mulailah di Bukit Cheongna, di antara rumah bata misionaris Amerika. Sembilan puluh anak tangga menurun menandai rute pelajar yang pada 1919 menghindari polisi Jepang menuju unjuk rasa kemerdekaan. Di seberang jalan berdiri Katedral Gyesan bermenara kembar dari 1902, dekat rumah penyair perlawanan Yi Sang-hwa dan penggerak pelunasan utang Seo Sang-don. Saat tercium aroma jamu, Anda telah tiba di pasar obat tua Yangnyeongsi.
