id: tour-127804
region: chungbuk
lat: 37.174106
lng: 128.208075
address: 충청북도 제천시 의림지로 33
importance: 2
category: nature
placeType: lake
designation: scenic-site
petPolicy: allowed
texts:
  ko:
    name: 의림지
    description: 둘레 1.8킬로미터의 이 호수는 우리나라에서 손꼽히게 오래된 저수지이며 지금도 아래 들판에 물을 댑니다. 삼한 시대에 처음 만들었다고도 하고, 신라의 악사 우륵이 둑을 쌓았다고도 합니다. 충청도를 호수의 서쪽이라는 뜻의 호서라고 부르는 것도 이곳에서 비롯되었다는 설이 있습니다. 제림이라 불리는 둑 위의 숲을 걸으며 물 쪽으로 몸을 기울인 수백 년 된 소나무와 버드나무를 보시기 바랍니다. 영호정과 경호루를 지나면 넘친 물이 골짜기로 떨어지는 폭포가 나옵니다.
  en:
    name: Uirimji Reservoir
    description: This lake, 1.8 kilometres around, is one of Korea's oldest reservoirs, and it still waters the fields below. Some date it to before the Three Kingdoms; others credit the sixth-century musician Ureuk with damming the stream. The region's old name, Hoseo, meaning west of the lake, is sometimes traced to it. Stroll along the wooded embankment, where willows and centuries-old pines lean toward the water. Beyond the two pavilions, Yeonghojeong and Gyeonghoru, the overflow plunges into a ravine as a waterfall.
  ja:
    name: 義林池
    description: 周囲1.8キロメートルのこの湖は韓国でも指折りの古い貯水池で、今も下の田を潤しています。三韓の時代に造られたとも、六世紀の楽師、于勒が堤を築いたともいわれます。忠清道を湖の西という意味で湖西と呼ぶのは、この池に由来するという説もあります。堤の上の林を歩き、水のほうへ身を傾ける樹齢数百年の松や柳をご覧ください。映湖亭と鏡湖楼を過ぎると、あふれた水が谷へ落ちる滝に出ます。
  zh-Hans:
    name: 义林池
    description: 这座周长1.8公里的湖是韩国最古老的水库之一，至今仍灌溉着下方的田野。有人说它始建于三韩时代，也有人说是六世纪的乐师于勒筑堤而成。忠清道别称湖西，一说其中的湖指的就是这里。请沿堤上的树林散步，看看向水面倾斜的垂柳和数百年的老松。经过映湖亭和镜湖楼，便能见到溢出的池水化作瀑布跌入山谷。
  es:
    name: Embalse de Uirimji
    description: Este lago de 1,8 kilómetros de contorno es uno de los embalses más antiguos de Corea y aún riega los campos de abajo. Unos lo fechan antes de los Tres Reinos; otros atribuyen el dique a Ureuk, músico del siglo sexto. Hay quien ve en él el origen del viejo nombre de la región, Hoseo, al oeste del lago. Pasee por el dique arbolado, donde sauces y pinos centenarios se inclinan hacia el agua. Tras los pabellones Yeonghojeong y Gyeonghoru, el caudal sobrante cae en cascada a un barranco.
  pt:
    name: Represa de Uirimji
    description: Este lago de 1,8 quilômetro de contorno é uma das represas mais antigas da Coreia e ainda irriga os campos abaixo. Uns o datam de antes dos Três Reinos; outros atribuem o dique a Ureuk, músico do século seis. Há quem veja nele a origem do velho nome da região, Hoseo, a oeste do lago. Passeie pelo dique arborizado, onde salgueiros e pinheiros centenários se inclinam para a água. Depois dos pavilhões Yeonghojeong e Gyeonghoru, a água excedente despenca em cachoeira por uma ravina.
  vi:
    name: Hồ Uirimji
    description: Với chu vi 1,8 kilômét, đây là một trong những hồ chứa cổ nhất Hàn Quốc và vẫn tưới cho cánh đồng bên dưới. Có người cho rằng hồ có trước thời Tam Quốc, người khác kể nhạc sư Ureuk đắp đập vào thế kỷ thứ sáu. Tên cũ của vùng là Hoseo, tức phía tây hồ, cũng có thuyết cho là bắt nguồn từ đây. Hãy dạo trên bờ đê, nơi liễu và thông hàng trăm tuổi nghiêng mình ra nước. Qua đình Yeonghojeong và lầu Gyeonghoru, nước tràn đổ xuống khe thành thác.
  th:
    name: อ่างเก็บน้ำอึยริมจี
    description: ทะเลสาบที่มีเส้นรอบวง 1.8 กิโลเมตรนี้เป็นหนึ่งในอ่างเก็บน้ำเก่าแก่ที่สุดของเกาหลี และยังส่งน้ำให้ทุ่งนาเบื้องล่าง บ้างว่าสร้างก่อนยุคสามอาณาจักร บ้างว่านักดนตรีอูรึกกั้นลำธารไว้ในศตวรรษที่หก มีผู้เชื่อว่าชื่อเก่าของภูมิภาคคือโฮซอ ซึ่งแปลว่าตะวันตกของทะเลสาบ ก็มาจากที่นี่ ลองเดินบนคันดินที่ต้นหลิวและสนอายุหลายร้อยปีเอนเข้าหาน้ำ พ้นศาลาย็องโฮจองและคย็องโฮรูไป น้ำที่ล้นจะตกลงหุบเป็นน้ำตก
  id:
    name: Waduk Uirimji
    description: Danau berkeliling 1,8 kilometer ini termasuk waduk tertua di Korea dan masih mengairi sawah di bawahnya. Ada yang menyebutnya dibuat sebelum zaman Tiga Kerajaan; ada pula yang mengatakan pemusik Ureuk membendungnya pada abad keenam. Nama lama kawasan ini, Hoseo, yang berarti sebelah barat danau, kadang dikaitkan dengannya. Susuri tanggul rindang tempat dedalu dan pinus ratusan tahun condong ke air. Setelah paviliun Yeonghojeong dan Gyeonghoru, limpahan airnya terjun ke jurang.
