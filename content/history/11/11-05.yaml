- id: 1776-gyujanggak-founded
  year: 1776
  calendar: gregorian
  lunarDate: { year: 1776, month: 9, day: 25 }
  placeIds: [tour-127642]
  source:
    dataset: annals
    reference: wva_10009025_002
  texts:
    ko:
      title: 정조, 규장각을 세우다
      summary: 정조가 즉위한 해에 왕실 도서관 규장각을 세우고, 이를 젊은 학자들과 개혁을 구상하는 기관으로 키웠습니다. 그 건물은 창덕궁 후원의 부용지를 내려다보고 있습니다.
    en:
      title: Jeongjo founds the royal library
      summary: In his first year as king, Jeongjo established Gyujanggak, a library that he turned into a think tank of young scholars. Its two-storey hall still overlooks Buyongji Pond in the garden of Changdeokgung Palace.
    ja:
      title: 正祖が奎章閣を設立
      summary: 正祖は即位の年に王室図書館の奎章閣を設け、若い学者と改革を練る機関に育てました。その二階建ての楼閣は今も昌徳宮後苑の芙蓉池を見下ろしています。
    zh-Hans:
      title: 正祖设立奎章阁
      summary: 正祖即位当年设立王室图书馆奎章阁，并把它发展为年轻学者的智囊机构。那座两层楼阁至今俯瞰着昌德宫后苑的芙蓉池。
    es:
      title: Jeongjo funda la biblioteca real
      summary: En su primer año de reinado, Jeongjo creó Gyujanggak, biblioteca que convirtió en un centro de ideas de jóvenes eruditos. Su edificio de dos plantas aún domina el estanque Buyongji, en el jardín del Palacio Changdeokgung.
    pt:
      title: Jeongjo funda a biblioteca real
      summary: Em seu primeiro ano de reinado, Jeongjo criou Gyujanggak, biblioteca que transformou em centro de ideias de jovens eruditos. O edifício de dois andares ainda domina o lago Buyongji, no jardim do Palácio Changdeokgung.
    vi:
      title: Jeongjo lập thư viện hoàng gia
      summary: Ngay năm lên ngôi, Jeongjo lập Gyujanggak và biến thư viện này thành nơi các học giả trẻ bàn quốc sách. Tòa lầu hai tầng vẫn nhìn xuống ao Buyongji trong hậu uyển Cung điện Changdeokgung.
    th:
      title: พระเจ้าชองโจตั้งหอสมุดหลวง
      summary: ในปีแรกที่ครองราชย์ พระเจ้าชองโจตั้งหอสมุดคยูจังกักและพัฒนาเป็นคลังสมองของปราชญ์หนุ่ม อาคารสองชั้นยังตั้งอยู่เหนือสระพูยงจีในอุทยานพระราชวังชังด็อกกุง
    id:
      title: Jeongjo mendirikan perpustakaan kerajaan
      summary: Pada tahun pertamanya sebagai raja, Jeongjo mendirikan Gyujanggak, perpustakaan yang ia jadikan wadah pemikiran para cendekiawan muda. Gedungnya yang berlantai dua masih menghadap Kolam Buyongji di taman Istana Changdeokgung.
