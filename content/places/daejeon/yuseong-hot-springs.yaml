id: tour-125858
region: daejeon
lat: 36.355345
lng: 127.344813
address: 대전광역시 유성구 봉명동 574
importance: 3
category: nature
placeType: hot-spring
petPolicy: partial
texts:
  ko:
    name: 유성온천
    description: 백제 때 한 어머니가 다친 학이 따뜻한 물에 날개를 적시고 날아가는 것을 보고, 전쟁에서 다쳐 돌아온 아들을 그 물로 낫게 했다고 전합니다. 전설 속의 들판은 이제 호텔과 목욕탕이 늘어선 도심이 되었습니다. 물은 땅속 깊은 화강암 틈에서 27도에서 56도로 솟으며, 약한 알칼리성이어서 살갗에 매끄럽게 느껴집니다. 가장 쉽게 즐기는 방법은 거리 공원의 야외 족욕장입니다. 먼저 발을 씻고 동네 사람들 곁에 앉아 보시기 바랍니다.
  en:
    name: Yuseong Hot Springs
    description: In Baekje times, the story goes, a mother saw an injured crane dip its wing in warm water and fly away, and used the same spring to heal her son's battle wounds. The fields of the legend are now a city district of hotels and bathhouses. The water rises through deep cracks in granite at 27 to 56 degrees Celsius, mildly alkaline and silky on the skin. The easiest way to try it is the outdoor footbath in the park. Wash your feet first, then take a seat among the neighbours.
  ja:
    name: 儒城温泉
    description: 百済の時代、傷ついた鶴が温かい水に翼を浸して飛び去るのを見た母親が、戦で負傷した息子をその湯で治したと伝えられます。伝説の野原は、今ではホテルや浴場が並ぶ市街地になりました。地下深くの花崗岩の割れ目を通って湧く湯は27度から56度あり、弱アルカリ性で肌に滑らかです。いちばん気軽に楽しめるのは、通り沿いの公園にある屋外の足湯です。先に足を洗ってから、地元の人の隣に腰を下ろしてみてください。
  zh-Hans:
    name: 儒城温泉
    description: 相传百济时代，一位母亲看见受伤的鹤把翅膀浸在温水里，随后振翅飞去，便用这泉水治好了儿子在战场上受的伤。传说中的原野，如今已是酒店和浴场林立的街区。泉水从地下深处的花岗岩裂隙中涌出，温度在27至56摄氏度之间，呈弱碱性，触感柔滑。最方便的体验方式是街心公园里的露天足浴池。请先把脚洗净，再坐到街坊们的身边。
  es:
    name: Aguas Termales de Yuseong
    description: Cuentan que en tiempos de Baekje una madre vio a una grulla herida mojar el ala en agua tibia y echar a volar, y con ese manantial curó las heridas de guerra de su hijo. Aquellos campos son hoy un barrio de hoteles y casas de baños. El agua brota de grietas profundas del granito a entre 27 y 56 grados, ligeramente alcalina y sedosa al tacto. Lo más fácil es probarla en el baño de pies al aire libre del parque. Lávese primero los pies y siéntese entre los vecinos.
  pt:
    name: Águas Termais de Yuseong
    description: Contam que, nos tempos de Baekje, uma mãe viu um grou ferido molhar a asa em água morna e sair voando, e com essa fonte curou os ferimentos de guerra do filho. Aqueles campos são hoje um bairro de hotéis e casas de banho. A água brota de fendas profundas no granito, entre 27 e 56 graus, levemente alcalina e sedosa na pele. O jeito mais fácil de experimentá-la é o escalda-pés ao ar livre do parque. Lave os pés primeiro e sente-se entre os moradores.
  vi:
    name: Suối nước nóng Yuseong
    description: Chuyện kể thời Baekje, một người mẹ thấy con hạc bị thương nhúng cánh vào nước ấm rồi bay đi, bèn dùng nước ấy chữa lành cho con trai từ chiến trận trở về. Cánh đồng trong truyền thuyết nay là khu phố đầy khách sạn và nhà tắm. Nước dâng lên từ khe granit sâu, nóng 27 đến 56 độ, có tính kiềm nhẹ và mịn trên da. Cách dễ nhất để thử là bể ngâm chân ngoài trời trong công viên. Hãy rửa chân trước, rồi ngồi xuống cạnh người dân quanh đây.
  th:
    name: น้ำพุร้อนยูซอง
    description: เล่ากันว่าในสมัยแพ็กเจ แม่คนหนึ่งเห็นนกกระเรียนบาดเจ็บจุ่มปีกในน้ำอุ่นแล้วบินได้ จึงใช้น้ำนั้นรักษาลูกชายที่บาดเจ็บจากสงคราม ทุ่งในตำนานบัดนี้เป็นย่านโรงแรมและโรงอาบน้ำกลางเมือง น้ำผุดจากรอยแยกลึกในหินแกรนิตที่อุณหภูมิ 27 ถึง 56 องศาเซลเซียส เป็นด่างอ่อนและให้สัมผัสลื่นผิว วิธีลองที่ง่ายที่สุดคือบ่อแช่เท้ากลางแจ้งในสวน ล้างเท้าก่อน แล้วนั่งลงข้างชาวบ้านแถวนี้ได้เลย
  id:
    name: Pemandian Air Panas Yuseong
    description: Alkisah pada masa Baekje, seorang ibu melihat burung jenjang yang terluka mencelupkan sayap ke air hangat lalu terbang, dan dengan air itu ia menyembuhkan luka perang putranya. Padang dalam legenda kini menjadi kawasan hotel dan pemandian. Airnya naik dari retakan granit yang dalam pada suhu 27 hingga 56 derajat Celsius, sedikit basa dan lembut di kulit. Cara termudah mencobanya adalah kolam rendam kaki terbuka di taman. Cuci kaki dahulu, lalu duduklah bersama warga.
