id: tour-2667017
region: gyeongbuk
lat: 35.721211
lng: 128.259938
address: 경상북도 고령군 대가야로 1216 대가야역사테마관광지
importance: 2
startDate: '2027-04-23'
endDate: '2027-04-25'
texts:
  ko:
    name: 고령 대가야축제
    description: 고령은 562년 신라에 병합되기까지 철과 금관, 가야금의 나라 대가야의 도읍이었습니다. 봄마다 열리는 이 축제는 기록이 적게 남은 그 왕국을 공연과 체험으로 되살립니다. 축제장 위 능선에는 세계유산인 지산동 고분군이 줄지어 있습니다. 무덤 사이 길을 오르면 옛 도읍이 한눈에 내려다보입니다.
  en:
    name: Goryeong Daegaya Festival
    description: Until Silla annexed it in 562, Goryeong was the capital of Daegaya, a kingdom of iron, gold crowns and the gayageum zither. Each spring, performances and hands-on activities revive this sparsely recorded realm. The Jisan-dong tombs, a World Heritage site, line the ridge above the grounds. Climb between the mounds for a view over the old capital.
  ja:
    name: 高霊大加耶祭り
    description: 高霊は562年に新羅に併合されるまで、鉄と金冠、伽耶琴の国、大加耶の都でした。毎年春の祭りでは、記録の少ないこの王国が公演や体験でよみがえります。会場を見下ろす尾根には、世界遺産の池山洞古墳群が連なります。墳丘の間の道を登れば、かつての都を一望できます。
  zh-Hans:
    name: 高灵大伽倻节
    description: 在562年被新罗吞并之前，高灵是大伽倻的都城，这个王国以铁器、金冠和伽倻琴著称。每年春天，演出和体验活动让史料稀少的古国重现眼前。会场上方的山脊上，排列着世界遗产池山洞古坟群。沿坟丘间的小路登高，可以俯瞰昔日都城。
  es:
    name: Festival Daegaya de Goryeong
    description: Hasta su anexión por Silla en 562, Goryeong fue la capital de Daegaya, reino del hierro, las coronas de oro y la cítara gayageum. Cada primavera, espectáculos y talleres reviven ese Estado del que quedan pocos escritos. Las tumbas de Jisan-dong, Patrimonio Mundial, se alinean en la cresta sobre el recinto. Suba entre los túmulos para contemplar la antigua capital.
  pt:
    name: Festival Daegaya de Goryeong
    description: Até ser anexada por Silla em 562, Goryeong foi a capital de Daegaya, reino do ferro, das coroas de ouro e da cítara gayageum. A cada primavera, espetáculos e oficinas revivem esse Estado de poucos registros. As tumbas de Jisan-dong, Patrimônio Mundial, se alinham na crista acima da festa. Suba entre elas para ver a antiga capital do alto.
  vi:
    name: Lễ hội Daegaya Goryeong
    description: Trước khi bị Silla sáp nhập năm 562, Goryeong là kinh đô của Daegaya, vương quốc của sắt, vương miện vàng và đàn gayageum. Mỗi mùa xuân, các màn diễn và hoạt động trải nghiệm làm sống lại xứ sở ít được ghi chép ấy. Khu mộ cổ Jisan-dong, Di sản Thế giới, trải dọc sống núi phía trên. Leo giữa các gò mộ, bạn sẽ thấy toàn cảnh cố đô.
  th:
    name: เทศกาลแทกายาแห่งโครยอง
    description: ก่อนถูกชิลลาผนวกใน ค.ศ. 562 โครยองเป็นเมืองหลวงของแทกายา อาณาจักรแห่งเหล็ก มงกุฎทอง และพิณคายากึม ทุกฤดูใบไม้ผลิ การแสดงและกิจกรรมจะปลุกอาณาจักรที่เหลือบันทึกน้อยนี้ให้มีชีวิต บนสันเขาเหนือลานงานมีสุสานชีซันดงซึ่งเป็นมรดกโลกเรียงราย เดินขึ้นไประหว่างเนินสุสานจะมองเห็นเมืองหลวงเก่าทั้งเมือง
  id:
    name: Festival Daegaya Goryeong
    description: Hingga dicaplok Silla pada 562, Goryeong adalah ibu kota Daegaya, kerajaan besi, mahkota emas, dan kecapi gayageum. Setiap musim semi, pertunjukan dan lokakarya menghidupkan negeri yang sedikit tercatat ini. Makam Jisan-dong, situs Warisan Dunia, berjajar di punggung bukit di atas arena. Mendakilah di antara gundukannya untuk memandang bekas ibu kota itu.
