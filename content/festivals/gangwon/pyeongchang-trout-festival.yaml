id: tour-386053
region: gangwon
lat: 37.63318
lng: 128.556991
address: 강원특별자치도 평창군 진부면 경강로 3562
importance: 3
startDate: '2027-01-08'
endDate: '2027-02-09'
texts:
  ko:
    name: 평창송어축제
    description: 평창은 우리나라에서 송어 양식을 처음 시작한 곳입니다. 겨울마다 진부면의 얼어붙은 오대천이 넓은 낚시터로 바뀌어 그 내력을 기립니다. 얼음낚시나 맨손 잡기로 건진 송어는 바로 회와 구이로 먹을 수 있습니다. 입질이 뜸할 때는 눈썰매와 스노래프팅이 기다리고, 오대산 전나무 숲도 가까이에 있습니다.
  en:
    name: Pyeongchang Trout Festival
    description: Trout farming in Korea began in Pyeongchang, and the town of Jinbu celebrates by turning the frozen Odaecheon Stream into a broad fishing ground. Whatever you hook through the ice or catch by hand can be eaten raw or grilled straight away. When the fish stop biting, try sledding or snow rafting, or visit the nearby fir forest of Odaesan.
  ja:
    name: 平昌マス祭り
    description: 平昌は韓国で初めてマスの養殖が行われた土地です。冬になると珍富面の凍った五台川が広い釣り場に変わり、その歴史を祝います。穴釣りや手づかみでとったマスは、すぐに刺身や焼き魚で食べられます。当たりが遠のいたら、雪ぞりやスノーラフティング、近くの五台山のモミの森の散策もおすすめです。
  zh-Hans:
    name: 平昌鳟鱼节
    description: 韩国的鳟鱼养殖始于平昌。每到冬天，珍富面把封冻的五台川变成宽阔的钓场，以此纪念这段历史。无论是冰钓所得还是徒手捉到的鳟鱼，都能马上做成生鱼片或烤鱼。鱼不上钩时，不妨去玩雪橇和雪地漂流，或到附近的五台山冷杉林散步。
  es:
    name: Festival de la Trucha de Pyeongchang
    description: La cría de truchas en Corea empezó en Pyeongchang, y el pueblo de Jinbu lo celebra convirtiendo el helado arroyo Odaecheon en un gran coto de pesca. Lo que saque del hielo o atrape con las manos se come al momento, crudo o asado. Si no pican, pruebe el trineo o el rafting sobre nieve, o visite el cercano bosque de abetos de Odaesan.
  pt:
    name: Festival da Truta de Pyeongchang
    description: A criação de trutas na Coreia começou em Pyeongchang, e a vila de Jinbu comemora transformando o riacho Odaecheon, congelado, em um grande pesqueiro. O que você fisgar no gelo ou pegar com as mãos pode ser comido na hora, cru ou grelhado. Se o peixe não morder, experimente o trenó ou o rafting na neve, ou visite o bosque de abetos de Odaesan, ali perto.
  vi:
    name: Lễ hội cá hồi Pyeongchang
    description: Nghề nuôi cá hồi ở Hàn Quốc khởi đầu tại Pyeongchang, và thị trấn Jinbu tôn vinh điều đó bằng cách biến suối Odaecheon đóng băng thành bãi câu rộng lớn. Cá câu qua lỗ băng hay bắt bằng tay đều có thể ăn gỏi hoặc nướng ngay. Khi cá thưa cắn câu, hãy thử xe trượt, thuyền phao trên tuyết hoặc ghé rừng linh sam Odaesan gần đó.
  th:
    name: เทศกาลปลาเทราต์พย็องชัง
    description: การเลี้ยงปลาเทราต์ในเกาหลีเริ่มต้นที่พย็องชัง ชาวตำบลชินบูจึงฉลองด้วยการเปลี่ยนลำน้ำโอแดชอนที่เป็นน้ำแข็งให้เป็นลานตกปลากว้างใหญ่ ปลาที่ตกได้หรือจับด้วยมือเปล่านำมากินสดหรือย่างได้ทันที หากปลาไม่กินเบ็ด ลองเล่นเลื่อนหรือนั่งแพยางบนหิมะ หรือแวะป่าสนเฟอร์แห่งเขาโอแดซานที่อยู่ไม่ไกล
  id:
    name: Festival Trout Pyeongchang
    description: Budi daya trout di Korea bermula di Pyeongchang, dan kota kecil Jinbu merayakannya dengan mengubah Sungai Odaecheon yang beku menjadi arena pancing yang luas. Ikan hasil pancingan atau tangkapan tangan bisa langsung disantap mentah maupun dibakar. Kalau umpan tak kunjung disambar, cobalah kereta luncur atau perahu karet salju, atau kunjungi hutan cemara Odaesan di dekatnya.
