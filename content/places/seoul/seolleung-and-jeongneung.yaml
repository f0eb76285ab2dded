id: tour-126525
region: seoul
lat: 37.5088
lng: 127.0486
address: 서울특별시 강남구 선릉로100길 1
importance: 2
category: history
placeType: tomb
designation: historic-site
era: joseon
worldHeritageId: 1319
texts:
  ko:
    name: 선릉과 정릉
    description: 강남의 사무실 빌딩 사이에 세계유산인 조선 왕릉의 숲이 남아 있습니다. 선릉에는 1494년에 세상을 떠난 성종과 정현왕후가 서로 다른 언덕에 잠들어 있습니다. 아들 중종의 정릉은 곁에 묻히고 싶어 한 문정왕후가 1562년 옮겨 온 것이지만, 땅에 물이 자주 들어 왕은 결국 홀로 남았습니다. 두 능 모두 임진왜란 때 파헤쳐지는 수난을 겪었습니다. 언덕 옆길을 오르면 유리 빌딩을 배경으로 선 돌 문관과 무관, 양과 호랑이를 볼 수 있습니다.
  en:
    name: Seolleung and Jeongneung Royal Tombs
    description: A World Heritage forest survives among the offices of Gangnam. At Seolleung, King Seongjong, who died in 1494, and Queen Jeonghyeon occupy separate hills. Jeongneung, the tomb of their son Jungjong, was moved here in 1562 by a widow who hoped to lie beside him, but the ground kept flooding and he remained alone. Both tombs were dug open during the Japanese invasion of 1592. Climb the side path to see stone officials, warriors, sheep and tigers keeping watch against a backdrop of glass towers.
  ja:
    name: 宣陵と靖陵
    description: 江南のオフィス街の中に、世界遺産である朝鮮王陵の森が残っています。宣陵では、1494年に没した成宗と貞顕王后が別々の丘に眠ります。息子の中宗の靖陵は、隣に葬られることを望んだ王妃が1562年に移したものですが、土地がたびたび浸水し、王は結局ひとりのままとなりました。どちらの陵も1592年の文禄の役で掘り返されています。丘の脇道を上ると、ガラスのビルを背に立つ文官や武官、羊、虎の石像が見られます。
  zh-Hans:
    name: 宣陵与靖陵
    description: 江南的写字楼之间，保留着一片属于世界遗产的王陵树林。宣陵里，1494年去世的成宗与贞显王后分葬在两座山丘上。其子中宗的靖陵，是希望日后与他同葬的王后在1562年迁来的，但此地屡遭水淹，中宗最终独眠于此。两座陵墓都在1592年的壬辰倭乱中被掘开。沿侧面的小路上坡，可以看到石雕的文臣、武将、羊和虎，在玻璃高楼的背景前守护着陵寝。
  es:
    name: Tumbas reales Seolleung y Jeongneung
    description: Entre las oficinas de Gangnam sobrevive un bosque que es Patrimonio Mundial. En Seolleung, el rey Seongjong, muerto en 1494, y la reina Jeonghyeon ocupan colinas separadas. Jeongneung, la tumba de su hijo Jungjong, fue trasladada aquí en 1562 por una viuda que quería yacer a su lado, pero el terreno se inundaba y él quedó solo. Ambas fueron profanadas durante la invasión japonesa de 1592. Suba por el sendero lateral para ver funcionarios, guerreros, ovejas y tigres de piedra montando guardia ante las torres de cristal.
  pt:
    name: Túmulos reais Seolleung e Jeongneung
    description: Entre os escritórios de Gangnam sobrevive um bosque que é Patrimônio Mundial. Em Seolleung, o rei Seongjong, morto em 1494, e a rainha Jeonghyeon ocupam colinas separadas. Jeongneung, o túmulo do filho deles, Jungjong, foi trazido em 1562 por uma viúva que queria repousar a seu lado, mas o terreno vivia alagado e ele ficou sozinho. Ambos foram violados na invasão japonesa de 1592. Suba pela trilha lateral para ver funcionários, guerreiros, carneiros e tigres de pedra montando guarda diante das torres de vidro.
  vi:
    name: Lăng Seolleung và Jeongneung
    description: Giữa các cao ốc văn phòng Gangnam vẫn còn một khu rừng là Di sản Thế giới. Ở Seolleung, vua Seongjong, mất năm 1494, và vương hậu Jeonghyeon nằm trên hai gò riêng. Jeongneung, lăng của con trai họ là Jungjong, được người vợ góa dời về năm 1562 với mong muốn nằm cạnh chồng, nhưng đất hay ngập nên rốt cuộc vua nằm một mình. Cả hai lăng đều bị đào phá trong cuộc xâm lược của Nhật năm 1592. Hãy theo lối bên lên xem tượng quan văn, quan võ, cừu và hổ đá đứng canh trước nền tháp kính.
  th:
    name: สุสานหลวงซอลลึงและชองนึง
    description: ท่ามกลางตึกสำนักงานย่านคังนัมยังมีผืนป่ามรดกโลกหลงเหลืออยู่ ที่ซอลลึง พระเจ้าซองจงซึ่งสวรรคตใน ค.ศ. 1494 และพระมเหสีชองฮยอนอยู่คนละเนิน ส่วนชองนึงของพระเจ้าชุงจงผู้เป็นโอรส ถูกย้ายมาใน ค.ศ. 1562 โดยพระมเหสีที่หวังจะฝังเคียงกัน แต่น้ำท่วมบ่อย พระองค์จึงอยู่เพียงลำพัง สุสานทั้งสองถูกขุดทำลายระหว่างการรุกรานของญี่ปุ่นใน ค.ศ. 1592 ลองขึ้นทางด้านข้างไปชมรูปหินขุนนาง นักรบ แกะ และเสือที่ยืนเฝ้าโดยมีตึกกระจกเป็นฉากหลัง
  id:
    name: Makam Kerajaan Seolleung dan Jeongneung
    description: Hutan Warisan Dunia bertahan di antara perkantoran Gangnam. Di Seolleung, Raja Seongjong, yang wafat pada 1494, dan Ratu Jeonghyeon menempati bukit terpisah. Jeongneung, makam putra mereka, Jungjong, dipindahkan ke sini pada 1562 oleh jandanya yang ingin dimakamkan di sisinya, tetapi tanahnya kerap banjir sehingga sang raja tetap sendiri. Kedua makam dibongkar saat invasi Jepang tahun 1592. Naiki jalan samping untuk melihat patung pejabat, prajurit, domba, dan harimau yang berjaga dengan latar menara kaca.
