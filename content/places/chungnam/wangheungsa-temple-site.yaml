id: khs-1333404270000
region: chungnam
lat: 36.296022
lng: 126.906268
address: 충남 부여군 규암면 신리 37-2번지
importance: 2
category: history
placeType: historic-site
designation: historic-site
era: baekje
texts:
  ko:
    name: 왕흥사지
    description: 백제의 왕들은 배를 타고 백마강을 건너 이 절에 와서 향을 올렸습니다. 지금은 목탑과 금당, 회랑의 터만 남았습니다. 2007년 탑 자리의 돌 속에서 청동 합과 은 항아리, 금 병을 차례로 포갠 사리기가 나왔습니다. 겉면의 스물아홉 글자는 577년 창왕이 죽은 왕자를 위해 세웠다고 밝혀, 역사책의 기록보다 창건 시기를 20여 년 앞당겼습니다. 사리기는 국립부여박물관에 있으며, 절터에서는 강 건너 부소산이 바라보입니다.
  en:
    name: Wangheungsa Temple Site
    description: "Baekje's kings crossed the Baengma River by boat to burn incense at this temple, where only the foundations of a wooden pagoda, halls and cloisters remain. In 2007 archaeologists found a reliquary beneath the pagoda: a gold bottle inside a silver jar inside a bronze case. Its twenty-nine characters say that King Chang built here for a dead prince in 577, over twenty years earlier than the chronicles claim. The reliquary is in the Buyeo National Museum. Look across the river for Busosan Hill."
  ja:
    name: 王興寺址
    description: 百済の王たちは舟で白馬江を渡り、この寺で香をたきました。今は木塔や金堂、回廊の跡だけが残っています。2007年、塔の跡から、青銅の盒、銀の壺、金の瓶を入れ子にした舎利容器が見つかりました。表面の29文字は、577年に昌王が亡き王子のために建てたと伝えており、史書の記録より20年以上さかのぼります。舎利容器は国立扶余博物館にあり、寺跡からは川向こうの扶蘇山が望めます。
  zh-Hans:
    name: 王兴寺址
    description: 百济国王曾乘船渡过白马江，到这座寺院进香。如今这里只剩下木塔、金堂和回廊的基址。2007年，塔基下出土了一套舍利容器，青铜盒里套着银壶，银壶里又套着金瓶。盒上的二十九个字说，577年昌王为亡故的王子在此兴建，比史书的记载早了二十多年。舍利容器现藏于国立扶余博物馆，从寺址可以望见江对岸的扶苏山。
  es:
    name: Ruinas del Templo Wangheungsa
    description: 'Los reyes de Baekje cruzaban en barca el río Baengma para quemar incienso en este templo, del que solo quedan los cimientos de una pagoda de madera, salas y galerías. En 2007 apareció bajo la pagoda un relicario: un frasco de oro dentro de otro de plata, guardados en una caja de bronce. Sus veintinueve caracteres dicen que el rey Chang lo fundó por un príncipe difunto en 577, más de veinte años antes de lo que afirman las crónicas. Está en el Museo Nacional de Buyeo. Al otro lado del río verá el monte Busosan.'
  pt:
    name: Ruínas do Templo Wangheungsa
    description: 'Os reis de Baekje cruzavam de barco o rio Baengma para queimar incenso neste templo, do qual restam só os alicerces de um pagode de madeira, salões e galerias. Em 2007 surgiu sob o pagode um relicário: um frasco de ouro dentro de um pote de prata, guardados num estojo de bronze. Seus vinte e nove caracteres dizem que o rei Chang o fundou por um príncipe morto em 577, mais de vinte anos antes do que afirmam as crônicas. Ele está no Museu Nacional de Buyeo. Do outro lado do rio, veja o monte Busosan.'
  vi:
    name: Di tích Chùa Wangheungsa
    description: Các vua Baekje từng đi thuyền qua sông Baengma đến dâng hương tại ngôi chùa này, nay chỉ còn nền tháp gỗ, điện thờ và hành lang. Năm 2007, các nhà khảo cổ tìm thấy dưới nền tháp một bộ đựng xá lợi gồm lọ vàng đặt trong hũ bạc, bên ngoài là hộp đồng. Hai mươi chín chữ trên hộp cho biết vua Chang dựng nơi này năm 577 cho một hoàng tử đã mất, sớm hơn sử sách ghi hơn hai mươi năm. Hiện vật nay ở Bảo tàng Quốc gia Buyeo. Nhìn sang bên kia sông là núi Busosan.
  th:
    name: แหล่งวัดวังฮึงซา
    description: กษัตริย์แพ็กเจเคยประทับเรือข้ามแม่น้ำแพ็งมามาถวายธูปที่วัดนี้ ซึ่งปัจจุบันเหลือเพียงฐานเจดีย์ไม้ วิหาร และระเบียงคด ใน ค.ศ. 2007 นักโบราณคดีพบผอบพระธาตุใต้ฐานเจดีย์ เป็นขวดทองคำซ้อนในโถเงินและตลับสำริด อักษร 29 ตัวบนตลับระบุว่าพระเจ้าชางสร้างอุทิศแด่พระโอรสที่สิ้นพระชนม์เมื่อ ค.ศ. 577 เร็วกว่าที่พงศาวดารบันทึกกว่ายี่สิบปี ผอบอยู่ที่พิพิธภัณฑสถานแห่งชาติพูยอ และจากที่นี่มองข้ามแม่น้ำไปจะเห็นเขาพูโซซัน
  id:
    name: Situs Kuil Wangheungsa
    description: 'Raja-raja Baekje menyeberangi Sungai Baengma dengan perahu untuk membakar dupa di kuil ini, yang kini tinggal fondasi pagoda kayu, balai, dan selasarnya. Pada 2007, arkeolog menemukan wadah relik di bawah pagoda: botol emas di dalam guci perak di dalam kotak perunggu. Dua puluh sembilan aksaranya menyebut Raja Chang membangunnya pada 577 bagi pangeran yang wafat, lebih dari dua puluh tahun lebih awal daripada catatan babad. Wadah itu ada di Museum Nasional Buyeo. Di seberang sungai tampak Bukit Busosan.'
