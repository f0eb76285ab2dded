id: tour-126106
region: gyeongbuk
lat: 37.239444
lng: 131.869256
address: 경상북도 울릉군 울릉읍 독도이사부길 55
importance: 3
category: nature
placeType: island
designation: natural-monument
isTop100: true
texts:
  ko:
    name: 독도
    description: 울릉도에서 동남쪽으로 약 87킬로미터, 동도와 서도 그리고 89개의 작은 바위가 바다 위로 솟아 있습니다. 수백만 년 전에 생긴 거대한 해저 화산의 꼭대기입니다. 대한민국이 관할하며 경찰 경비대가 상주하고, 일본은 다케시마라 부르며 영유권을 주장합니다. 많은 한국인에게 이 섬은 주권의 상징입니다. 괭이갈매기와 슴새, 바다제비의 번식지로 1982년부터 보호받고 있습니다. 배는 파도가 잔잔할 때만 동도 선착장에 잠시 닿고, 그렇지 않으면 섬을 돌아봅니다.
  en:
    name: Dokdo Islets
    description: About eighty-seven kilometres southeast of Ulleungdo, two steep islets and eighty-nine smaller rocks form the tip of an undersea volcano millions of years old. South Korea administers them and stations police here, while Japan claims them under the name Takeshima. For many Koreans, they are a symbol of national sovereignty. They have also been protected since 1982 as a breeding ground for black-tailed gulls, shearwaters and storm petrels. Boats stop briefly at the eastern islet's pier only in calm seas, and otherwise circle the cliffs.
  ja:
    name: 独島
    description: 鬱陵島の南東約87キロに、東島と西島、そして89の小さな岩がそびえています。数百万年前にできた巨大な海底火山の頂です。韓国が管理して警察の警備隊を置いており、日本は竹島と呼んで領有権を主張しています。多くの韓国人にとって、この島は主権の象徴です。ウミネコやオオミズナギドリ、ウミツバメの繁殖地として、1982年から保護されています。船は波が穏やかなときだけ東島の船着き場に短時間接岸し、それ以外は島の周りを巡ります。
  zh-Hans:
    name: 独岛
    description: 在郁陵岛东南约八十七公里处，东岛、西岛和八十九块小礁石耸出海面，它们是一座数百万年前形成的海底火山的顶端。这里由韩国管辖并派驻警察，日本则称之为竹岛并主张拥有主权。在许多韩国人心中，它是国家主权的象征。作为黑尾鸥、白额鹱和海燕的繁殖地，这里自1982年起受到保护。只有风平浪静时，船才会在东岛码头短暂停靠，否则就绕岛观览。
  es:
    name: Islotes de Dokdo
    description: A unos ochenta y siete kilómetros al sureste de Ulleungdo, dos islotes escarpados y ochenta y nueve rocas forman la cima de un volcán submarino de millones de años. Corea del Sur los administra y mantiene aquí policías, mientras que Japón los reclama con el nombre de Takeshima. Para muchos coreanos son un símbolo de soberanía. Desde 1982 están protegidos como lugar de cría de gaviotas, pardelas y paíños. Los barcos solo atracan brevemente en el islote oriental con mar en calma; si no, rodean los acantilados.
  pt:
    name: Ilhotas de Dokdo
    description: Cerca de oitenta e sete quilômetros a sudeste de Ulleungdo, duas ilhotas íngremes e oitenta e nove rochedos formam o topo de um vulcão submarino de milhões de anos. A Coreia do Sul os administra e mantém policiais aqui, enquanto o Japão os reivindica com o nome de Takeshima. Para muitos coreanos, são um símbolo de soberania. Desde 1982 são protegidos como área de reprodução de gaivotas, pardelas e painhos. Os barcos só atracam brevemente na ilhota leste com mar calmo; caso contrário, contornam as falésias.
  vi:
    name: Đảo Dokdo
    description: Cách Ulleungdo khoảng tám mươi bảy cây số về phía đông nam, hai đảo dốc đứng và tám mươi chín mỏm đá là phần đỉnh của một núi lửa ngầm hàng triệu năm tuổi. Hàn Quốc quản lý và đóng cảnh sát tại đây, còn Nhật Bản tuyên bố chủ quyền với tên gọi Takeshima. Với nhiều người Hàn, đảo là biểu tượng chủ quyền. Từ năm 1982, nơi sinh sản của mòng biển đuôi đen, hải âu và hải yến này được bảo vệ. Tàu chỉ ghé bến đảo Đông chốc lát khi biển lặng, nếu không sẽ chạy vòng quanh đảo.
  th:
    name: เกาะทกโด
    description: ห่างจากเกาะอุลลึงโดไปทางตะวันออกเฉียงใต้ราวแปดสิบเจ็ดกิโลเมตร เกาะชันสองเกาะกับโขดหินแปดสิบเก้าแห่งคือยอดภูเขาไฟใต้ทะเลอายุหลายล้านปี เกาหลีใต้ปกครองและมีตำรวจประจำอยู่ ขณะที่ญี่ปุ่นอ้างสิทธิ์ในชื่อทาเกชิมะ สำหรับคนเกาหลีจำนวนมาก ที่นี่เป็นสัญลักษณ์ของอธิปไตย เกาะได้รับการคุ้มครองตั้งแต่ ค.ศ. 1982 ในฐานะแหล่งขยายพันธุ์ของนกนางนวลหางดำ นกจมูกหลอด และนกโต้คลื่น เรือจะเทียบท่าเกาะตะวันออกชั่วครู่เฉพาะวันคลื่นสงบ ไม่เช่นนั้นจะแล่นวนรอบเกาะ
  id:
    name: Pulau Dokdo
    description: Sekitar delapan puluh tujuh kilometer di tenggara Ulleungdo, dua pulau terjal dan delapan puluh sembilan karang membentuk puncak gunung api bawah laut berusia jutaan tahun. Korea Selatan mengelolanya dan menempatkan polisi di sini, sedangkan Jepang mengklaimnya dengan nama Takeshima. Bagi banyak orang Korea, pulau ini lambang kedaulatan. Sejak 1982 kawasan ini dilindungi sebagai tempat berbiak camar ekor hitam, penggunting laut, dan petrel badai. Kapal hanya bersandar sebentar di pulau timur saat laut tenang, selebihnya mengitari tebing.
