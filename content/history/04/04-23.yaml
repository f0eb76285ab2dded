- id: 1975-piramseowon-designated
  year: 1975
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-126402]
  source:
    dataset: khs
    reference: '1333602420000'
  texts:
    ko:
      title: 필암서원, 사적이 되다
      summary: 세자 시절의 인종을 가르친 학자 김인후를 모신 장성 필암서원이 사적으로 지정되었습니다. 19세기의 서원 철폐를 견뎌 낸 이곳은 2019년 다른 여덟 서원과 함께 세계유산이 되었습니다.
    en:
      title: Piram Seowon becomes a Historic Site
      summary: Piram Seowon in Jangseong, the Confucian academy that honours Kim In-hu, tutor to the future King Injong, was named a Historic Site. It had survived the mass closure of academies in the nineteenth century, and joined eight others as World Heritage in 2019.
    ja:
      title: 筆巌書院が史跡に
      summary: 世子時代の仁宗を教えた学者、金麟厚をまつる長城の筆巌書院が史跡に指定されました。19世紀の書院撤廃を免れたこの書院は、2019年にほかの八つの書院とともに世界遺産になりました。
    zh-Hans:
      title: 笔岩书院列为史迹
      summary: 供奉仁宗世子时期的老师金麟厚的长城笔岩书院被指定为史迹。它躲过了十九世纪的书院裁撤，2019年与另外八所书院一同列入世界遗产。
    es:
      title: Piram Seowon, Sitio Histórico
      summary: Piram Seowon, la academia confuciana de Jangseong que honra a Kim In-hu, preceptor del futuro rey Injong, fue declarada Sitio Histórico. Sobrevivió al cierre masivo de academias del siglo XIX y en 2019 entró con otras ocho en el Patrimonio Mundial.
    pt:
      title: Piram Seowon vira Sítio Histórico
      summary: Piram Seowon, a academia confuciana de Jangseong que homenageia Kim In-hu, tutor do futuro rei Injong, foi declarada Sítio Histórico. Ela sobreviveu ao fechamento em massa de academias no século XIX e, em 2019, tornou-se Patrimônio Mundial com outras oito.
    vi:
      title: Piram Seowon thành Di tích Lịch sử
      summary: Piram Seowon ở Jangseong, trường Nho học thờ Kim In-hu, thầy của vua Injong thuở còn là thế tử, được xếp hạng Di tích Lịch sử. Trường thoát khỏi đợt đóng cửa hàng loạt thế kỷ 19 và cùng tám trường khác thành Di sản Thế giới năm 2019.
    th:
      title: พีรัมซอวอนเป็นโบราณสถาน
      summary: พีรัมซอวอนในชางซอง สำนักขงจื๊อที่บูชาคิมอินฮู พระอาจารย์ของพระเจ้าอินจงสมัยเป็นรัชทายาท ได้ขึ้นทะเบียนเป็นโบราณสถาน สำนักนี้รอดจากการสั่งปิดครั้งใหญ่ในศตวรรษที่ 19 และเป็นมรดกโลกพร้อมอีกแปดแห่งใน ค.ศ. 2019
    id:
      title: Piram Seowon menjadi Situs Bersejarah
      summary: Piram Seowon di Jangseong, akademi Konfusianis yang memuliakan Kim In-hu, guru calon Raja Injong, ditetapkan sebagai Situs Bersejarah. Akademi ini lolos dari penutupan massal abad ke-19 dan menjadi Warisan Dunia bersama delapan lainnya pada 2019.
