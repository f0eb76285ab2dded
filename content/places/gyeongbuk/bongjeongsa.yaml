id: tour-126158
region: gyeongbuk
lat: 36.653284
lng: 128.66286
address: 경상북도 안동시 서후면 봉정사길 222
importance: 2
category: history
placeType: temple
era: goryeo
worldHeritageId: 1562
texts:
  ko:
    name: 봉정사
    description: '7세기 후반 능인 스님이 종이 봉황을 날려, 그것이 내려앉은 자리에 세웠다고 전하는 절입니다. 작고 수수한 극락전을 지나치지 마십시오. 1972년 수리 때 1363년에 지붕을 크게 고쳤다는 기록이 나왔고, 이를 근거로 1200년대 초에 지은, 한국에서 가장 오래된 목조 건물로 봅니다. 문 하나와 살창 둘뿐인 그 정면을, 툇마루가 달린 옆 마당의 대웅전과 견주어 보십시오. 동쪽 계단 위의 영산암에는 살림집처럼 아늑한 마당이 숨어 있습니다.'
  en:
    name: Bongjeongsa Temple
    description: The monk Neungin is said to have launched a paper phoenix in the late seventh century and built this temple where it landed. Do not overlook the small, plain Geungnakjeon Hall. Repairs in 1972 uncovered a record of major roof work in 1363, suggesting construction in the early 1200s and making it Korea's oldest known wooden building. Compare its single door and two slatted windows with the main hall next door, which has a veranda. Up the eastern steps, Yeongsanam Hermitage hides a courtyard as intimate as a home.
  ja:
    name: 鳳停寺
    description: '7世紀後半、僧の能仁が紙の鳳凰を飛ばし、それが止まった所に建てたと伝わる寺です。小さく質素な極楽殿を見逃さないでください。1972年の修理で、1363年に屋根を大きく直したという記録が見つかり、1200年代初めに建てられた韓国最古の木造建築とみられています。扉一つと連子窓二つだけの正面を、縁側の付いた隣の大雄殿と比べてみましょう。東の石段の上の霊山庵には、民家のように落ち着いた中庭が隠れています。'
  zh-Hans:
    name: 凤停寺
    description: 相传7世纪后期，僧人能仁放飞一只纸凤凰，在它停落之处建起了这座寺院。请别错过小巧朴素的极乐殿。1972年维修时，人们发现了1363年大修屋顶的记录，据此推断它建于13世纪初，是韩国已知最古老的木构建筑。它的正面只有一门两窗，可以和隔壁带檐廊的大雄殿作个比较。登上东侧的石阶，灵山庵里还藏着一方民居般温馨的小院。
  es:
    name: Templo Bongjeongsa
    description: 'Se cuenta que, a finales del siglo séptimo, el monje Neungin lanzó un fénix de papel y construyó el templo donde se posó. No pase por alto el pequeño y sobrio Geungnakjeon. En 1972 apareció constancia de una gran reparación del tejado en 1363, lo que lo sitúa a comienzos del siglo trece: es el edificio de madera más antiguo conocido en Corea. Compare su única puerta y sus dos ventanas con el pabellón principal, que tiene galería. Escaleras arriba, al este, la ermita Yeongsanam esconde un patio íntimo como el de una casa.'
  pt:
    name: Templo Bongjeongsa
    description: 'Conta-se que, no fim do século sétimo, o monge Neungin soltou uma fênix de papel e construiu o templo onde ela pousou. Não ignore o pequeno e singelo Geungnakjeon. Em 1972 foi achado o registro de um grande reparo do telhado em 1363, o que o situa no início do século treze: é o edifício de madeira mais antigo conhecido na Coreia. Compare sua porta única e as duas janelas com o pavilhão principal, que tem varanda. Escada acima, a leste, a ermida Yeongsanam esconde um pátio acolhedor como o de uma casa.'
  vi:
    name: Chùa Bongjeongsa
    description: Tương truyền cuối thế kỷ 7, sư Neungin thả một con phượng giấy và dựng chùa nơi nó đậu xuống. Đừng bỏ qua điện Geungnakjeon nhỏ và mộc mạc. Đợt tu sửa năm 1972 phát hiện ghi chép về lần đại tu mái năm 1363, cho thấy điện có từ đầu thế kỷ 13 và là công trình gỗ cổ nhất được biết ở Hàn Quốc. Hãy so mặt tiền một cửa, hai ô song của nó với chính điện có hiên bên cạnh. Lên bậc thang phía đông, am Yeongsanam giấu một khoảng sân ấm cúng như nhà ở.
  th:
    name: วัดพงจองซา
    description: เล่ากันว่าปลายศตวรรษที่ 7 พระนึงอินปล่อยหงส์กระดาษ แล้วสร้างวัดตรงที่มันร่อนลง อย่ามองข้ามวิหารคึงนักจอนหลังเล็กเรียบง่าย การซ่อมใน ค.ศ. 1972 พบบันทึกว่าเคยซ่อมหลังคาครั้งใหญ่เมื่อ ค.ศ. 1363 จึงสันนิษฐานว่าสร้างต้นศตวรรษที่ 13 และเป็นอาคารไม้เก่าแก่ที่สุดเท่าที่รู้จักในเกาหลี ลองเทียบด้านหน้าที่มีประตูเดียวกับหน้าต่างสองบานกับวิหารหลักข้าง ๆ ที่มีระเบียง เหนือบันไดด้านตะวันออก สำนักยองซานอัมซ่อนลานอบอุ่นเหมือนบ้านคน
  id:
    name: Kuil Bongjeongsa
    description: Konon pada akhir abad ketujuh, biksu Neungin menerbangkan burung feniks kertas dan membangun kuil di tempatnya hinggap. Jangan lewatkan Aula Geungnakjeon yang kecil dan sederhana. Perbaikan pada 1972 menemukan catatan perombakan atap tahun 1363, sehingga aula ini diperkirakan berasal dari awal abad ketiga belas, bangunan kayu tertua yang diketahui di Korea. Bandingkan satu pintu dan dua jendelanya dengan aula utama berserambi di sebelah. Di atas tangga timur, Pertapaan Yeongsanam menyembunyikan halaman senyaman rumah tinggal.
