id: tour-525648
region: chungnam
lat: 36.192406
lng: 127.181395
address: 충청남도 논산시 부적면 충곡로 311-54
importance: 2
category: history
placeType: tomb
designation: provincial-heritage
era: baekje
texts:
  ko:
    name: 계백장군 유적지
    description: '660년 여름, 계백은 오천 군사를 이끌고 이 근처 황산벌에서 열 배나 되는 신라군과 맞섰습니다. 기록에 따르면 네 차례 공격을 막아 낸 끝에 전사했고, 며칠 뒤 백제도 무너졌습니다. 그의 무덤으로 전하는 이 봉분은 1966년 반 넘게 허물어진 채 발견되어 마을 사람들 손으로 다시 쌓았습니다. 계백은 성충, 흥수와 함께 백제의 세 충신으로 꼽힙니다. 곁에 있는 사당에는 장군의 영정이 모셔져 있고, 박물관에서는 백제의 무기와 성곽을 살펴볼 수 있습니다.'
  en:
    name: General Gyebaek Historic Site
    description: In the summer of 660, Gyebaek led five thousand men against a Silla army ten times larger on the nearby plain of Hwangsanbeol. The chronicles say he beat back four attacks before he fell, and Baekje collapsed within days. The mound said to be his grave was found half ruined in 1966 and rebuilt by local people. He is remembered as one of Baekje's three loyal subjects. A shrine beside the tomb holds his portrait, and a museum explains the kingdom's weapons and fortresses.
  ja:
    name: 階伯将軍遺跡地
    description: '660年の夏、階伯は五千の兵を率い、近くの黄山の原で十倍の新羅軍を迎え撃ちました。記録によれば四度の攻撃を退けた末に戦死し、数日後に百済も滅びました。その墓と伝わる墳丘は、1966年に半ば崩れた姿で見つかり、地元の人々の手で築き直されたものです。階伯は百済の三忠臣の一人に数えられます。隣の祠堂には肖像が祀られ、博物館では百済の武器や城郭について学べます。'
  zh-Hans:
    name: 阶伯将军遗址
    description: '660年夏天，阶伯率五千将士在附近的黄山原迎战十倍于己的新罗军。据史书记载，他击退四次进攻后战死，几天后百济也随之灭亡。这座相传为他墓葬的坟丘在1966年被发现时已坍塌过半，后由当地居民重新修筑。阶伯被誉为百济三忠臣之一。墓旁的祠堂供奉着他的画像，博物馆则介绍百济的兵器与城郭。'
  es:
    name: Sitio histórico del general Gyebaek
    description: En el verano de 660, Gyebaek se enfrentó con cinco mil hombres a un ejército de Silla diez veces mayor en la cercana llanura de Hwangsanbeol. Según las crónicas, rechazó cuatro ataques antes de caer, y Baekje se hundió en pocos días. El túmulo que se le atribuye apareció medio derruido en 1966 y lo rehicieron los vecinos. Se le recuerda como uno de los tres súbditos leales de Baekje. Un santuario contiguo guarda su retrato, y un museo explica las armas y fortalezas del reino.
  pt:
    name: Sítio histórico do general Gyebaek
    description: No verão de 660, Gyebaek enfrentou com cinco mil homens um exército de Silla dez vezes maior na vizinha planície de Hwangsanbeol. Segundo as crônicas, repeliu quatro ataques antes de tombar, e Baekje ruiu em poucos dias. O túmulo atribuído a ele foi achado meio desfeito em 1966 e refeito pelos moradores. Ele é lembrado como um dos três súditos leais de Baekje. Um santuário ao lado guarda seu retrato, e um museu explica as armas e fortalezas do reino.
  vi:
    name: Khu di tích tướng quân Gyebaek
    description: Mùa hè năm 660, Gyebaek dẫn năm nghìn quân nghênh chiến đạo quân Silla đông gấp mười trên cánh đồng Hwangsanbeol gần đây. Sử chép ông đẩy lùi bốn đợt tấn công rồi tử trận, và chỉ ít ngày sau Baekje sụp đổ. Gò đất được cho là mộ ông được tìm thấy năm 1966 khi đã sạt quá nửa, rồi dân địa phương đắp lại. Ông được tôn là một trong ba trung thần của Baekje. Ngôi đền bên mộ thờ chân dung ông, còn bảo tàng giới thiệu vũ khí và thành lũy của vương quốc.
  th:
    name: โบราณสถานแม่ทัพคเยแบ็ก
    description: ฤดูร้อน ค.ศ. 660 คเยแบ็กนำทหารห้าพันนายรับศึกทัพชิลลาที่มากกว่าสิบเท่า ณ ทุ่งฮวังซันบอลใกล้ที่นี่ พงศาวดารเล่าว่าเขาต้านการบุกได้สี่ครั้งก่อนสิ้นชีพ และไม่กี่วันต่อมาแพ็กเจก็ล่มสลาย เนินดินที่เชื่อว่าเป็นสุสานของเขาถูกพบในสภาพพังไปกว่าครึ่งเมื่อ ค.ศ. 1966 ชาวบ้านจึงช่วยกันก่อขึ้นใหม่ เขาได้รับยกย่องเป็นหนึ่งในสามขุนนางผู้ภักดีของแพ็กเจ ศาลข้างสุสานประดิษฐานภาพเหมือนของเขา ส่วนพิพิธภัณฑ์เล่าเรื่องอาวุธและป้อมปราการของอาณาจักร
  id:
    name: Situs Bersejarah Jenderal Gyebaek
    description: Pada musim panas 660, Gyebaek memimpin lima ribu prajurit melawan pasukan Silla yang sepuluh kali lebih besar di dataran Hwangsanbeol, tak jauh dari sini. Menurut babad, ia menangkis empat serangan sebelum gugur, dan Baekje runtuh beberapa hari kemudian. Gundukan yang diyakini sebagai makamnya ditemukan separuh rusak pada 1966 lalu dibangun kembali oleh warga. Ia dikenang sebagai satu dari tiga abdi setia Baekje. Kuil di sebelahnya menyimpan potretnya, dan sebuah museum menjelaskan senjata serta benteng kerajaan itu.
