id: tour-264284
region: jeonbuk
lat: 35.818273
lng: 127.153613
address: 전북특별자치도 전주시 완산구 기린대로 99
importance: 3
category: culture
placeType: village
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 전주한옥마을
    description: 도심 한복판에 700여 채의 기와집이 처마를 맞대고 있습니다. 보기보다 젊은 동네로, 일제강점기에 일본인 상권이 커지자 한국인들이 이곳에 한옥을 지으면서 생겨났습니다. 그래서 전통 지붕 아래 유리문과 아담한 도시형 마당이 보입니다. 큰길 태조로를 따라가면 경기전과 전동성당이 나오고, 향교 쪽 골목은 한결 조용합니다. 오목대에 올라 지붕들을 내려다본 뒤, 전주의 대표 음식인 비빔밥을 맛보시기 바랍니다.
  en:
    name: Jeonju Hanok Village
    description: "Some seven hundred hanok, traditional Korean houses, stand eave to eave in the middle of the city. The neighbourhood is younger than it looks: Koreans built here during colonial rule as Japanese businesses spread through Jeonju. That explains the glass doors and compact urban courtyards beneath the curved roofs. The main street, Taejo-ro, leads to Gyeonggijeon Shrine and Jeondong Church, while lanes near the Confucian school stay quieter. Climb to Omokdae for the rooftop view, then try bibimbap, the city's signature dish."
  ja:
    name: 全州韓屋村
    description: 街の真ん中に、伝統家屋の韓屋が700軒ほど軒を連ねています。見た目より新しい町で、日本統治時代に日本人の商圏が広がるなか、韓国の人々がここに家を建てたのが始まりです。そのため、反りのある屋根の下にガラス戸や都市型の小さな中庭が見られます。大通りの太祖路を進むと慶基殿と殿洞聖堂があり、郷校の近くの路地はずっと静かです。梧木台に上って屋根の連なりを眺めたら、全州名物のビビンバを味わってみてください。
  zh-Hans:
    name: 全州韩屋村
    description: 七百多座传统韩屋在市中心檐檐相接。这片街区其实比看上去年轻：日本殖民统治时期，日本人的商圈在全州不断扩张，韩国人便聚到这里建房。因此，在翘起的屋檐下能看到玻璃门和紧凑的城市小院。沿主街太祖路可到庆基殿和殿洞圣堂，乡校附近的小巷则安静得多。不妨先登上梧木台俯瞰连片的屋顶，再去尝尝全州的招牌美食拌饭。
  es:
    name: Aldea Hanok de Jeonju
    description: 'Unas setecientas hanok, casas tradicionales coreanas, se tocan por los aleros en plena ciudad. El barrio es más joven de lo que parece: los coreanos construyeron aquí en la época colonial, mientras los comercios japoneses se extendían por Jeonju. De ahí las puertas de vidrio y los pequeños patios urbanos bajo los tejados curvos. La calle principal, Taejo-ro, lleva al santuario Gyeonggijeon y a la iglesia de Jeondong; los callejones de la escuela confuciana son más tranquilos. Suba a Omokdae para ver los tejados y pruebe después el bibimbap, plato emblemático local.'
  pt:
    name: Vila Hanok de Jeonju
    description: 'Cerca de setecentas hanok, casas tradicionais coreanas, encostam seus beirais em plena cidade. O bairro é mais novo do que parece: os coreanos construíram aqui no período colonial, enquanto o comércio japonês se espalhava por Jeonju. Daí as portas de vidro e os pequenos pátios urbanos sob os telhados curvos. A rua principal, Taejo-ro, leva ao santuário Gyeonggijeon e à igreja de Jeondong; as vielas da escola confuciana são mais calmas. Suba a Omokdae para ver os telhados e depois prove o bibimbap, prato símbolo da cidade.'
  vi:
    name: Làng Hanok Jeonju
    description: 'Khoảng bảy trăm ngôi nhà truyền thống hanok kề mái nhau giữa lòng thành phố. Khu phố trẻ hơn vẻ ngoài của nó: người Hàn dựng nhà ở đây vào thời thuộc địa, khi hàng quán của người Nhật lan khắp Jeonju. Vì thế dưới những mái cong có cả cửa kính và sân nhỏ kiểu đô thị. Đường chính Taejo-ro dẫn đến đền Gyeonggijeon và nhà thờ Jeondong, còn các ngõ gần trường Nho học yên tĩnh hơn. Hãy lên Omokdae ngắm các lớp mái ngói, rồi thưởng thức cơm trộn bibimbap, món tiêu biểu của thành phố.'
  th:
    name: หมู่บ้านฮันอกชอนจู
    description: บ้านเกาหลีดั้งเดิมหรือฮันอกราวเจ็ดร้อยหลังตั้งชายคาชิดกันอยู่กลางเมือง ย่านนี้ใหม่กว่าที่เห็น เพราะชาวเกาหลีมาปลูกบ้านที่นี่ในสมัยอาณานิคม ขณะที่ร้านค้าญี่ปุ่นขยายไปทั่วชอนจู ใต้หลังคาโค้งจึงมีประตูกระจกและลานบ้านขนาดกะทัดรัดแบบคนเมือง ถนนสายหลักแทโจโรทอดไปยังศาลคยองกีจอนและโบสถ์ชอนดง ส่วนตรอกใกล้โรงเรียนขงจื๊อจะเงียบกว่า ลองขึ้นไปชมทิวหลังคาจากโอมกแด แล้วชิมบิบิมบับ อาหารขึ้นชื่อของเมือง
  id:
    name: Desa Hanok Jeonju
    description: 'Sekitar tujuh ratus hanok, rumah tradisional Korea, berdiri berimpitan atap di tengah kota. Kawasan ini lebih muda daripada kelihatannya: orang Korea membangun di sini pada masa penjajahan, ketika usaha Jepang meluas di Jeonju. Itulah sebabnya ada pintu kaca dan halaman mungil khas kota di bawah atap lengkungnya. Jalan utama, Taejo-ro, menuju Kuil Gyeonggijeon dan Gereja Jeondong, sedangkan gang dekat sekolah Konfusianisme lebih tenang. Naiklah ke Omokdae untuk memandang hamparan atap, lalu cicipi bibimbap, hidangan khas kota ini.'
