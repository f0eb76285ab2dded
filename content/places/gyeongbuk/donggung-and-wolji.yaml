id: tour-128526
region: gyeongbuk
lat: 35.835158
lng: 129.228345
address: 경상북도 경주시 원화로 102
importance: 3
category: history
placeType: palace
designation: historic-site
era: unified-silla
worldHeritageId: 976
isTop100: true
texts:
  ko:
    name: 동궁과 월지
    description: '674년 문무왕은 이곳에 못을 파고 섬 셋을 만들어 진귀한 새와 짐승을 길렀습니다. 물가의 동궁은 태자의 거처이자 나라의 연회장이었습니다. 신라가 망한 뒤에는 기러기와 오리만 찾아와 안압지로 불렸습니다. 1970년대 발굴 때 진흙 속에서 그릇과 나무배, 술자리 벌칙을 적은 주사위가 나왔고, 건물 세 채가 복원되었습니다. 물가를 한 바퀴 걸어 보십시오. 굴곡이 많아 어디에서도 못 전체가 보이지 않으며, 해가 지면 누각이 물에 비칩니다.'
  en:
    name: Donggung Palace and Wolji Pond
    description: In 674, King Munmu had this pond dug, with three islands and a collection of rare birds and animals. The palace beside it housed the crown prince and hosted state banquets. After Silla fell, it became known as Anapji, the pond of geese and ducks. Excavations in the 1970s recovered dishes, a boat and a die inscribed with drinking forfeits, and three pavilions were rebuilt. Walk the winding shore, which never reveals the whole pond at once, and stay for the reflections after dark.
  ja:
    name: 東宮と月池
    description: '674年、文武王はここに池を掘って三つの島を築き、珍しい鳥や獣を飼いました。水辺の東宮は王太子の住まいであり、国の宴の場でもありました。新羅が滅びた後は雁と鴨ばかりが訪れ、雁鴨池と呼ばれました。1970年代の発掘では器や木の舟、酒席の罰を記したさいころが見つかり、建物3棟が復元されています。岸を一周してみてください。入り組んでいてどこからも池の全体は見えず、日が暮れると楼閣が水面に映ります。'
  zh-Hans:
    name: 东宫与月池
    description: '674年，文武王在此开凿池塘，堆起三座小岛，饲养珍禽异兽。池畔的东宫既是太子的居所，也是举行国宴的地方。新罗灭亡后，这里只剩雁鸭栖息，因而被叫作雁鸭池。20世纪70年代的发掘出土了餐具、木船和一枚刻着酒令的骰子，随后复原了三座楼阁。不妨绕池走一圈：岸线曲折，无论站在哪里都看不到池的全貌；入夜后，楼阁会倒映在水中。'
  es:
    name: Palacio Donggung y estanque Wolji
    description: En 674, el rey Munmu mandó cavar este estanque, con tres islas y una colección de aves y animales raros. El palacio de la orilla alojaba al príncipe heredero y los banquetes de Estado. Caído Silla, pasó a llamarse Anapji, estanque de gansos y patos. Las excavaciones de los años setenta rescataron vajilla, una barca y un dado con castigos para bebedores, y se reconstruyeron tres pabellones. Recorra la sinuosa orilla, que nunca muestra el estanque entero, y espere a los reflejos del anochecer.
  pt:
    name: Palácio Donggung e Lago Wolji
    description: Em 674, o rei Munmu mandou cavar este lago, com três ilhas e uma coleção de aves e animais raros. O palácio à margem abrigava o príncipe herdeiro e os banquetes de Estado. Com a queda de Silla, passou a se chamar Anapji, lago dos gansos e patos. Escavações nos anos 1970 recuperaram louças, um barco e um dado com prendas para bebedores, e três pavilhões foram reconstruídos. Percorra a margem sinuosa, que nunca mostra o lago inteiro, e espere pelos reflexos da noite.
  vi:
    name: Cung Donggung và hồ Wolji
    description: Năm 674, vua Munmu cho đào hồ này, đắp ba hòn đảo và nuôi chim thú quý. Cung điện bên hồ là nơi ở của thái tử và nơi mở quốc yến. Khi Silla sụp đổ, nơi đây được gọi là Anapji, hồ của ngỗng trời và vịt. Cuộc khai quật thập niên 1970 tìm thấy bát đĩa, một chiếc thuyền và viên xúc xắc ghi hình phạt tiệc rượu, sau đó ba lầu gác được dựng lại. Hãy dạo theo bờ hồ quanh co, nơi không góc nào thấy trọn mặt nước, rồi chờ ngắm bóng lầu khi đêm xuống.
  th:
    name: พระราชวังทงกุงและสระวอลจี
    description: ใน ค.ศ. 674 พระเจ้ามุนมูโปรดให้ขุดสระนี้ สร้างเกาะสามเกาะ และเลี้ยงนกกับสัตว์หายาก วังริมสระเป็นที่ประทับของรัชทายาทและที่จัดงานเลี้ยงของแผ่นดิน เมื่อชิลลาล่มสลาย ผู้คนเรียกที่นี่ว่าอันอับจี หรือสระห่านป่าและเป็ด การขุดค้นในทศวรรษ 1970 พบถ้วยชาม เรือไม้ และลูกเต๋าจารึกบทลงโทษในวงสุรา ต่อมาจึงสร้างศาลาขึ้นใหม่สามหลัง ลองเดินเลียบขอบสระคดเคี้ยวซึ่งไม่มีจุดใดเห็นสระได้ทั้งหมด แล้วรอชมเงาสะท้อนยามค่ำ
  id:
    name: Istana Donggung dan Kolam Wolji
    description: Pada 674, Raja Munmu memerintahkan penggalian kolam ini, lengkap dengan tiga pulau serta burung dan satwa langka. Istana di tepinya menjadi kediaman putra mahkota dan tempat jamuan negara. Setelah Silla runtuh, namanya menjadi Anapji, kolam angsa dan bebek. Penggalian pada 1970-an menemukan piring, perahu, dan dadu bertuliskan hukuman permainan minum, lalu tiga paviliun dibangun kembali. Susuri tepiannya yang berliku dan tak pernah menampakkan seluruh kolam, lalu nantikan pantulannya setelah gelap.
