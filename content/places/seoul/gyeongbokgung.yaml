id: tour-126508
region: seoul
lat: 37.576031
lng: 126.976722
address: 서울특별시 종로구 사직로 161
importance: 3
category: history
placeType: palace
designation: historic-site
era: joseon
isTop100: true
closedWeekdays: [tuesday]
texts:
  ko:
    name: 경복궁
    description: 조선 왕조는 1395년에 세운 이 궁궐을 중심으로 새 도읍을 설계했습니다. 세종대왕이 한글을 만든 곳도 여기입니다. 1592년 임진왜란으로 불탄 뒤 1867년에야 다시 지었고, 일제강점기에 대부분이 헐려 지금도 복원이 이어지고 있습니다. 세 개의 문을 곧게 지나면 정전인 근정전에 닿습니다. 마당의 작은 돌 표지는 신하들이 품계에 따라 서던 자리입니다. 이어 서쪽으로 가면 연못 위 돌기둥 마흔여덟 개가 받치고 있는 연회장, 경회루가 나옵니다.
  en:
    name: Gyeongbokgung Palace
    description: The Joseon dynasty planned its new capital around this palace, built in 1395. King Sejong created the Korean alphabet here. Burned during the Japanese invasion of 1592, it was rebuilt only in 1867, then largely dismantled under colonial rule, and restoration continues today. Three gates lead straight to Geunjeongjeon, the throne hall, where small stone markers show how officials lined up by rank. Afterwards, turn west for Gyeonghoeru, a banquet pavilion raised above its pond on forty-eight stone pillars.
  ja:
    name: 景福宮
    description: 朝鮮王朝は、1395年に建てたこの宮殿を中心に新しい都を設計しました。世宗大王がハングルを作ったのもここです。1592年の文禄の役で焼失し、1867年にようやく再建されましたが、日本統治期に大半が取り壊され、今も復元が続いています。三つの門をまっすぐ抜けると正殿の勤政殿です。庭の小さな石標は、臣下が位の順に並んだ場所を示します。続いて西へ進むと、池の上で48本の石柱に支えられた宴の楼閣、慶会楼が現れます。
  zh-Hans:
    name: 景福宫
    description: 朝鲜王朝以这座建于1395年的宫殿为中心规划了新都，世宗大王也是在这里创制韩文的。宫殿在1592年壬辰倭乱中被焚毁，直到1867年才得以重建，日本殖民时期又大半遭到拆除，复原工程延续至今。径直穿过三道门，便是正殿勤政殿，庭院里的小石碑标示着百官按品级站立的位置。随后往西走，可以看到举行宴会的庆会楼，四十八根石柱将它托在池水之上。
  es:
    name: Palacio Gyeongbokgung
    description: La dinastía Joseon trazó su nueva capital en torno a este palacio de 1395. Aquí creó el rey Sejong el alfabeto coreano. Incendiado durante la invasión japonesa de 1592, no se reconstruyó hasta 1867; bajo el dominio colonial se desmanteló en gran parte y su restauración continúa. Tres puertas conducen en línea recta a Geunjeongjeon, el salón del trono, donde pequeños hitos indican cómo formaban los funcionarios según su rango. Después, busque al oeste Gyeonghoeru, un pabellón de banquetes alzado sobre su estanque por cuarenta y ocho pilares de piedra.
  pt:
    name: Palácio Gyeongbokgung
    description: A dinastia Joseon planejou sua nova capital em torno deste palácio de 1395. Foi aqui que o rei Sejong criou o alfabeto coreano. Incendiado na invasão japonesa de 1592, só foi reconstruído em 1867; sob o domínio colonial, acabou em grande parte desmontado, e a restauração continua. Três portões levam direto ao Geunjeongjeon, o salão do trono, onde pequenos marcos mostram como os funcionários se alinhavam por hierarquia. Depois, siga a oeste até o Gyeonghoeru, pavilhão de banquetes erguido sobre o lago em quarenta e oito pilares de pedra.
  vi:
    name: Cung điện Gyeongbokgung
    description: Triều Joseon quy hoạch kinh đô mới quanh cung điện xây năm 1395 này. Đây cũng là nơi vua Sejong sáng tạo chữ Hàn. Bị thiêu rụi trong cuộc xâm lược của Nhật Bản năm 1592, cung mãi đến năm 1867 mới được dựng lại, rồi bị tháo dỡ phần lớn thời thuộc địa và nay vẫn đang phục dựng. Ba lớp cổng dẫn thẳng tới chính điện Geunjeongjeon, nơi những bia đá nhỏ đánh dấu chỗ đứng của các quan theo phẩm cấp. Sau đó, hãy rẽ sang phía tây ngắm lầu yến tiệc Gyeonghoeru, đứng trên hồ bằng bốn mươi tám cột đá.
  th:
    name: พระราชวังคยองบกกุง
    description: ราชวงศ์โชซอนวางผังเมืองหลวงใหม่โดยมีพระราชวังที่สร้างใน ค.ศ. 1395 แห่งนี้เป็นศูนย์กลาง พระเจ้าเซจงทรงประดิษฐ์อักษรเกาหลีขึ้นที่นี่ วังถูกเผาระหว่างการรุกรานของญี่ปุ่นใน ค.ศ. 1592 และเพิ่งสร้างใหม่ใน ค.ศ. 1867 ก่อนถูกรื้อเกือบหมดในยุคอาณานิคม การบูรณะจึงยังดำเนินอยู่ ประตูสามชั้นนำตรงไปยังท้องพระโรงคึนจองจอน ซึ่งมีหลักหินเล็ก ๆ บอกตำแหน่งยืนของขุนนางตามลำดับยศ จากนั้นเลี้ยวไปทางตะวันตกเพื่อชมคยองฮเวรู ศาลาจัดเลี้ยงเหนือสระน้ำบนเสาหินสี่สิบแปดต้น
  id:
    name: Istana Gyeongbokgung
    description: Dinasti Joseon merancang ibu kota barunya dengan berpusat pada istana yang dibangun pada 1395 ini. Di sinilah Raja Sejong menciptakan aksara Korea. Terbakar saat invasi Jepang tahun 1592, istana baru dibangun kembali pada 1867, lalu sebagian besar dibongkar pada masa kolonial, dan pemugarannya masih berlanjut. Tiga gerbang mengarah lurus ke Geunjeongjeon, balai takhta, tempat patok-patok batu menandai barisan pejabat menurut pangkat. Setelah itu, berbeloklah ke barat menuju Gyeonghoeru, paviliun perjamuan di atas kolam yang ditopang empat puluh delapan tiang batu.
